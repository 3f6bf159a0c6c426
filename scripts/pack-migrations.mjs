// Gathers the SQL files into one JSON list, which Metro, Jest and Node can all import.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const migrations = readdirSync('migrations')
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(`migrations/${name}`, 'utf8'));

writeFileSync('app/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);

import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: ['./src/entities/*/tables.ts', './src/shared/services/database/app-state.ts'],
  out: './migrations',
});

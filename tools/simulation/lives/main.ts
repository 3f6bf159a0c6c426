import { parseArgs } from 'node:util';

import { measureCover } from './cover';
import { Tally } from './findings';
import { live, osOf } from './live';

const { values } = parseArgs({
  options: {
    years: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '0' },
  },
});

async function main(years: number, firstSeed: number): Promise<void> {
  if (!Number.isInteger(years + firstSeed) || years < 1)
    throw new Error('Usage: lives [--years 1000] [--seed 0]');
  const tally = new Tally([['findings', 0]]);
  for (let seed = firstSeed; seed < firstSeed + years; seed++) {
    const { finding, diary } = await live(seed, 365, tally);
    if (years === 1) console.log(diary.join('\n'));
    if (!finding) continue;
    console.log(`Seed ${seed} (${osOf(seed)}): ${finding.message}`);
    tally.count('findings');
    process.exitCode = 1;
  }
  for (const [what, times] of [...tally].sort()) console.log(String(times).padStart(9), what);
  for (const os of ['android', 'ios'] as const)
    console.log(
      `  Days of cover on ${os} (null is no end):`,
      JSON.stringify(await measureCover(os)),
    );
}

main(Number(values.years), Number(values.seed)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { findRecords } from '@/features/search';

import { type ReplayCommand, UsageError } from '../command';

const search: ReplayCommand = async ({ runtime }, texts) => {
  if (texts.length === 0) throw new UsageError('Usage: search TEXT...');
  const findings = await Promise.all(texts.map((text) => findRecords(runtime, text)));
  return findings.map(({ results }) => results.map(({ record }) => record.id));
};

export default search;

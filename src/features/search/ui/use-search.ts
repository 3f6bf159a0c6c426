import type { UseQueryResult } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import { CLOCK_TOPIC, useDerived, useRuntime, useWording } from '@/shared/hooks';
import { useSaving } from '@/shared/ui';

import { type Findings, findRecords, listReminders, SEARCHED_TOPICS } from '../find-records';
import { tidyQuery } from '../matching/query';
import { type Filters, NO_FILTERS } from '../narrowing';
import { withRecentSearch } from '../recent-searches';
import type { SortOrder } from '../results';

const PAUSE_MS = 100;
/** The first keystroke searches at once, and a quick typist still sees results along the way. */
const PACE = { leading: true, maxWait: 300 };

export interface Search {
  /** What the field holds, which runs ahead of what was found. */
  typed: string;
  type(text: string): void;
  hasText: boolean;
  findings: UseQueryResult<Findings>;
  filters: Filters;
  setFilters(filters: Filters): void;
  sort: SortOrder;
  setSort(sort: SortOrder): void;
  /** Adds the text to the recent searches, unless it found nothing. */
  remember(): void;
}

export function useSearch(): Search {
  const { analytics, settings } = useRuntime();
  const { language } = useWording();
  const { saveSettings } = useSaving();
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<SortOrder>('best');
  const [searchSoon] = useState(() => debounce(setText, PAUSE_MS, PACE));
  useEffect(() => searchSoon.cancel, [searchSoon]);

  const hasText = text !== '';
  useEffect(() => {
    if (hasText) analytics.track('search_used');
  }, [analytics, hasText]);

  // Each text has a key of its own, so a slow reply can never replace a newer one.
  const findings = useDerived({
    key: ['search', text, language],
    topics: [...SEARCHED_TOPICS, CLOCK_TOPIC],
    load: (runtime) => (hasText ? findRecords(runtime, text) : listReminders(runtime)),
    keepsPrevious: true,
  });

  function type(next: string): void {
    setTyped(next);
    searchSoon(tidyQuery(next));
    if (next === '') searchSoon.flush();
  }

  function remember(): void {
    const latest = tidyQuery(typed);
    const { recentSearches } = settings.getState();
    const isFruitless = findings.data?.text === latest && findings.data.results.length === 0;
    if (latest === '' || isFruitless || recentSearches[0] === latest) return;
    void saveSettings({ recentSearches: withRecentSearch(recentSearches, latest) });
  }

  return { typed, type, hasText, findings, filters, setFilters, sort, setSort, remember };
}

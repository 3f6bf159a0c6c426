import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { STANDING_STATES, type StandingState } from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { dotted, type Wording } from '@/shared/i18n';
import { GroupHeading, ScreenList } from '@/shared/ui';

import type { Findings } from '../find-records';
import { type Filters, groupResults, isFiltering, type ResultGroup } from '../narrowing';
import { keyOfRecord } from '../records';
import type { Result, SortOrder } from '../results';
import { NoResults } from './no-results';
import { ResultRow } from './result-row';

type Line = ResultGroup | Result;

const isHeading = (line: Line): line is ResultGroup => 'name' in line;
const keyOfLine = (line: Line): string => (isHeading(line) ? line.name : keyOfRecord(line.record));
const typeOfLine = (line: Line): string => (isHeading(line) ? 'heading' : line.record.kind);
const isState = (name: string): name is StandingState =>
  STANDING_STATES.some((state) => state === name);

const headingOf = ({ name, results }: ResultGroup, { t, format }: Wording): string =>
  dotted(
    t(isState(name) ? `reminder.state.${name}` : `search.group.${name}`),
    format.number(results.length),
  );

interface ResultListProps {
  findings: Findings;
  filters: Filters;
  sort: SortOrder;
  onClearFilters(): void;
  header: ReactElement;
}

export function ResultList({
  findings,
  filters,
  sort,
  onClearFilters,
  header,
}: ResultListProps): ReactElement {
  const wording = useWording();
  const list = useRef<FlashListRef<Line>>(null);
  const { text, query } = findings;
  const groups = groupResults(findings, filters, sort);
  // The caption over close matches is heading enough for reminders alone.
  const isCaptioned = query?.nearSpellings && groups.length === 1 && groups[0]?.name === 'reminder';
  const lines = groups.flatMap((group): Line[] =>
    isCaptioned ? group.results : [group, ...group.results],
  );

  // A new question starts at the top. An edit, or a visit to a record, leaves the list where it is.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, filters, sort]);

  return (
    <ScreenList
      ref={list}
      data={lines}
      keyExtractor={keyOfLine}
      getItemType={typeOfLine}
      renderItem={({ item }) =>
        isHeading(item) ? (
          <GroupHeading tone={item.name === 'overdue' ? 'danger' : 'soft'}>
            {headingOf(item, wording)}
          </GroupHeading>
        ) : (
          <ResultRow result={item} query={query} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoResults
          findings={findings}
          onClearFilters={isFiltering(filters) ? onClearFilters : undefined}
        />
      }
    />
  );
}

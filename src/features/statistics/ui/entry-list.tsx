import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DEBTS_TOPIC } from '@/entities/debt';
import { REMINDERS_TOPIC } from '@/entities/reminder';
import { TENANTS_TOPIC } from '@/entities/tenant';
import { VEHICLES_TOPIC } from '@/entities/vehicle';
import { useWording } from '@/shared/hooks';
import { dotted, type Wording } from '@/shared/i18n';
import { closeScreens } from '@/shared/navigation';
import { HeadlineCard, NothingHere, ScreenList, Text, WhenLoaded } from '@/shared/ui';

import type { HistoryFilter } from '../history/filter';
import { type Entries, type Listing, loadEntries } from '../listings';
import { EntryRow } from './entry-row';
import { useFigures } from './use-figures';
import { describeTally, useRangeWords } from './words';

const PAGE = 200;

function describeOnly(only: HistoryFilter['only'], { t }: Wording): string {
  if (only === undefined || only === 'doses') return t('statistics.entries.all');
  const isOutcome = only === 'done' || only === 'skipped' || only === 'missed';
  return t(isOutcome ? `reminder.outcome.${only}` : `statistics.${only}`);
}

function captionOf(listing: Listing, wording: Wording): string {
  const { t, format } = wording;
  switch (listing.of) {
    case 'history':
      return dotted(
        describeOnly(listing.only, wording),
        listing.category && t(`reminder.category.${listing.category}`),
        listing.doseTime && format.time(listing.doseTime),
      );
    case 'forecast':
      return t('statistics.section.forecast');
    case 'yearlyCosts':
      return t('statistics.forecast.yearly');
    case 'withoutAmount':
      return t('statistics.entries.withoutAmount');
    case 'expenses':
      return t('statistics.vehicles.title');
    case 'rent':
      return dotted(t('statistics.rent.title'), t(`statistics.rent.${listing.figure}`));
    case 'debts':
      return dotted(t('statistics.debts.title'), t(`statistics.debts.${listing.direction}`));
  }
}

function Total({
  listing,
  count,
  amount,
  tally,
  owner,
}: Entries & { listing: Listing }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const rangeWords = useRangeWords();
  const scope = dotted(owner, 'range' in listing && rangeWords(listing.range));
  const isMixed = listing.of === 'history' && listing.only === undefined;
  const parts = isMixed && tally ? describeTally(tally, wording) : undefined;
  return (
    <View testID="statistics-total" className="pb-3">
      <HeadlineCard
        caption={captionOf(listing, wording)}
        figure={amount === null ? format.number(count) : format.money(amount)}
        note={amount === null ? parts : t('statistics.entries.count', { count })}
      >
        {scope ? (
          <Text size="small" tone="soft">
            {scope}
          </Text>
        ) : null}
      </HeadlineCard>
    </View>
  );
}

/** What lies behind a bar or a figure, under its total. */
export function EntryList({ listing }: { listing: Listing }): ReactElement {
  const { t } = useWording();
  const [most, setMost] = useState(PAGE);
  const query = useFigures({
    key: ['entries', listing, most],
    topics: [REMINDERS_TOPIC, VEHICLES_TOPIC, TENANTS_TOPIC, DEBTS_TOPIC],
    load: ({ database }) => loadEntries(database, listing, most),
  });
  return (
    <WhenLoaded query={query}>
      {(found) => (
        <ScreenList
          data={found.entries}
          renderItem={({ item }) => <EntryRow entry={item} />}
          onEndReached={() =>
            found.entries.length < found.count && setMost(2 * found.entries.length)
          }
          onEndReachedThreshold={2}
          ListHeaderComponent={<Total listing={listing} {...found} />}
          ListEmptyComponent={
            <NothingHere
              icon="list"
              title={t('statistics.chart.nothing')}
              action={{ label: t('statistics.entries.back'), onPress: () => closeScreens() }}
            />
          }
        />
      )}
    </WhenLoaded>
  );
}

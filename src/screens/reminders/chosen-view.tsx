import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AgendaView, CalendarView } from '@/features/calendar/ui';
import { idsToKeep, NO_FILTERS } from '@/features/search';
import {
  CloseMatchCaption,
  RecentSearchChips,
  ResultList,
  type Search,
} from '@/features/search/ui';
import { useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import type { Settings } from '@/shared/stores';
import { AddButton, WhenLoaded } from '@/shared/ui';

interface ChosenViewProps {
  view: Settings['remindersView'];
  search: Search;
  offersRecent: boolean;
  /** Controls that scroll away with the view. */
  children: ReactNode;
}

export function ChosenView({
  view,
  search,
  offersRecent,
  children,
}: ChosenViewProps): ReactElement {
  const { t } = useWording();
  const { findings, filters, sort, setFilters, type } = search;
  const kept = findings.data ? idsToKeep(findings.data, filters) : null;
  const header = (
    <View>
      {children}
      {offersRecent && <RecentSearchChips onPick={type} />}
      {findings.data && <CloseMatchCaption findings={findings.data} />}
    </View>
  );

  if (view !== 'list' && !findings.isError) {
    const DatedView = view === 'calendar' ? CalendarView : AgendaView;
    return <DatedView filter={kept} header={header} />;
  }
  return (
    <>
      <WhenLoaded query={findings}>
        {(found) => (
          <ResultList
            findings={found}
            filters={filters}
            sort={sort}
            onClearFilters={() => setFilters(NO_FILTERS)}
            header={header}
          />
        )}
      </WhenLoaded>
      <AddButton label={t('reminder.add')} onPress={() => openScreen('TemplatePicker')} />
    </>
  );
}

import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TodayButton } from '@/features/calendar/ui';
import { isFiltering } from '@/features/search';
import { FilterChips, SearchField, SortButton, useSearch } from '@/features/search/ui';
import { useIsInView, useRuntime, useSetting, useWording } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation';
import type { Settings } from '@/shared/stores';
import { useIsCramped } from '@/shared/theme';
import { IconButton, PillSwitch, Screen, useSaving } from '@/shared/ui';

import { ChosenView } from './chosen-view';

const VIEWS = ['list', 'calendar', 'agenda'] as const;
/** On a lower screen the filters scroll with the list, which leaves room above the keyboard. */
const LOWEST_FOR_PINNED_FILTERS = 640;

export function RemindersScreen({ route }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useWording();
  const { settings } = useRuntime();
  const { saveSettings } = useSaving();
  const view = useSetting('remindersView');
  const search = useSearch();
  const isCramped = useIsCramped();
  const { height } = useWindowDimensions();
  // The agenda pins its own headings, which would cover filters that scroll with it.
  const pinsFilters = !isCramped && (height >= LOWEST_FOR_PINNED_FILTERS || view === 'agenda');

  // From the first touch of the field until the person goes elsewhere.
  const [isSearching, setIsSearching] = useState(false);
  const [openings, setOpenings] = useState(0);
  if (!useIsInView() && isSearching) setIsSearching(false);

  const focusSearchAt = route.params?.focusSearchAt ?? 0;
  useEffect(() => {
    if (focusSearchAt === 0 || settings.getState().remindersView === 'list') return;
    settings.update({ remindersView: 'list' }).catch(console.warn);
  }, [focusSearchAt, settings]);

  function changeView(remindersView: Settings['remindersView']): void {
    setIsSearching(false);
    void saveSettings({ remindersView });
  }

  function openSearch(): void {
    setIsSearching(true);
    setOpenings(openings + 1);
  }

  // Folded away on the calendar, so that the month stays high on the screen.
  const showsSearch =
    view === 'list' || isSearching || search.typed !== '' || isFiltering(search.filters);
  const results = search.findings.data?.results ?? [];
  const viewSwitch = (
    <PillSwitch
      label={t('search.view.label')}
      choices={VIEWS.map((value) => ({ value, label: t(`search.view.${value}`) }))}
      value={view}
      onChange={changeView}
    />
  );
  const filterChips = showsSearch && (results.length > 0 || isFiltering(search.filters)) && (
    <FilterChips results={results} filters={search.filters} onChange={search.setFilters} />
  );

  return (
    <Screen
      title={t('common.tabs.RemindersTab')}
      actions={
        view === 'list' ? (
          results.length > 0 && (
            <SortButton sort={search.sort} hasText={search.hasText} onChange={search.setSort} />
          )
        ) : (
          <>
            {!isCramped && <TodayButton />}
            {!showsSearch && (
              <IconButton icon="search" label={t('search.open')} onPress={openSearch} />
            )}
          </>
        )
      }
    >
      <View className="gap-2 px-gutter pb-1">
        {!isCramped && viewSwitch}
        <SearchField
          value={search.typed}
          onChange={search.type}
          onFocus={() => setIsSearching(true)}
          onLeave={search.remember}
          focusRequest={focusSearchAt + openings}
          isHidden={!showsSearch}
        />
        {pinsFilters && filterChips}
      </View>
      <ChosenView view={view} search={search} offersRecent={isSearching && search.typed === ''}>
        {isCramped && viewSwitch}
        {isCramped && view !== 'list' && <TodayButton />}
        {!pinsFilters && filterChips}
      </ChosenView>
    </Screen>
  );
}

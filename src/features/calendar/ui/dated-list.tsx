import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { useRuntime, useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import type { DateKey } from '@/shared/time';
import { AddButton, ScreenList } from '@/shared/ui';

import type { CalendarFilter } from '../model';
import { usePlace } from './place';

export interface DatedViewProps {
  /** Null where nothing is filtered out. */
  filter: CalendarFilter | null;
  /** It scrolls away at the top of the list. */
  header?: ReactElement;
}

export const addReminderOn = (date: DateKey): void => openScreen('TemplatePicker', { date });

/** What the calendar and the agenda share: a list that Today scrolls back, under an Add button. */
export function DatedList<Line extends { key: string }>({
  addsOn,
  ...props
}: FlashListProps<Line> & { addsOn: DateKey }): ReactElement {
  const { t } = useWording();
  const { analytics } = useRuntime();
  const list = useRef<FlashListRef<Line>>(null);

  useEffect(() => analytics.track('calendar_opened'), [analytics]);
  useEffect(
    () =>
      usePlace.subscribe((place, before) => {
        if (place.returns !== before.returns) list.current?.scrollToTop();
      }),
    [],
  );
  return (
    <>
      <ScreenList ref={list} keyExtractor={({ key }) => key} {...props} />
      <AddButton label={t('reminder.add')} onPress={() => addReminderOn(addsOn)} />
    </>
  );
}

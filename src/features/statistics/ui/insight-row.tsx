import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import type { Tone } from '@/shared/theme';
import type { DateSpan } from '@/shared/time';
import { IconDisc, type IconName, Surface, Text, Touchable } from '@/shared/ui';

import type { Insight } from '../insights';
import { openHistory, openListing } from './open-listing';
import { describeShare, useRangeWords } from './words';

interface InsightRowProps {
  insight: Insight;
  range: DateSpan;
}

function useTelling({ insight, range }: InsightRowProps): {
  icon: IconName;
  tone: Tone;
  sentence: string;
  open(): void;
} {
  const wording = useWording();
  const { t, format } = wording;
  const rangeWords = useRangeWords();
  switch (insight.rule) {
    case 'doseMissed': {
      const { reminder, dose } = insight;
      return {
        icon: 'medkit',
        tone: 'pink',
        sentence: t('statistics.insight.doseMissed', {
          title: reminder.title,
          time: format.time(dose.time),
          share: describeShare(dose.missed, dose, wording),
        }),
        open: () =>
          openHistory({ range, reminderId: reminder.id, doseTime: dose.time, only: 'missed' }),
      };
    }
    case 'billRose':
      return {
        icon: 'trending-up',
        tone: 'amber',
        sentence: t('statistics.insight.billRose', {
          title: insight.title,
          before: format.money(insight.before),
          amount: format.money(insight.amount),
        }),
        open: () => openScreen('ReminderDetail', { reminderId: insight.reminderId }),
      };
    case 'dearMonth':
      return {
        icon: 'calendar',
        tone: 'violet',
        sentence: t('statistics.insight.dearMonth', {
          month: rangeWords(insight.range),
          amount: format.money(insight.amount),
          average: format.money(insight.average),
        }),
        open: () => openListing({ of: 'forecast', range: insight.range }),
      };
  }
}

export function InsightRow(props: InsightRowProps): ReactElement {
  const { icon, tone, sentence, open } = useTelling(props);
  return (
    <Surface corner="row">
      <Touchable onPress={open} className="flex-row items-center gap-3 p-3">
        <IconDisc name={icon} tone={tone} />
        <Text size="small" className="flex-1">
          {sentence}
        </Text>
      </Touchable>
    </Surface>
  );
}

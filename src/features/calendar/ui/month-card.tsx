import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useToday, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { type DateKey, isDateKey, type MonthKey, monthOf, shiftMonth } from '@/shared/time';
import {
  MonthChooser,
  MonthGrid,
  MonthStepper,
  raiseSheet,
  Span,
  Surface,
  Text,
} from '@/shared/ui';

import type { ItemsByDate } from '../model';
import { summariseMonth } from '../rules/month';
import { DayCell } from './day-cell';
import { chooseDate } from './place';
import { SidewaysSwipe } from './sideways-swipe';

function MonthLine({ days, month }: { days: ItemsByDate; month: MonthKey }): ReactElement {
  const { t, format } = useWording();
  const { due, toPay, overdueAmount, paid } = summariseMonth(days, month);
  const money = (key: 'toPay' | 'overdue' | 'paid', amount: number): string =>
    t(`calendar.month.${key}`, { amount: format.money(amount) });
  return (
    <>
      {dotted(
        due > 0 ? t('calendar.month.due', { count: due }) : t('home.empty.title'),
        toPay > 0 ? money('toPay', toPay) : paid > 0 && money('paid', paid),
      )}
      {overdueAmount > 0 && (
        <>
          {' · '}
          <Span tone="danger">{money('overdue', overdueAmount)}</Span>
        </>
      )}
    </>
  );
}

interface MonthCardProps {
  /** The month asked for. The grid follows once its days are read. */
  wantedMonth: MonthKey;
  selected: DateKey;
  days: ItemsByDate | undefined;
}

export function MonthCard({ wantedMonth, selected, days }: MonthCardProps): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const month = monthOf(selected);
  const choose = (date: DateKey): void => {
    if (isDateKey(date)) chooseDate(date, today);
  };
  const turnTo = (chosen: MonthKey): void =>
    choose(chosen === monthOf(today) ? today : `${chosen}-01`);
  const jump = async (): Promise<void> => {
    const chosen = await raiseSheet<MonthKey>({
      title: t('common.chooseMonthAndYear'),
      content: (close) => <MonthChooser value={wantedMonth} onChange={close} />,
    });
    if (chosen) turnTo(chosen);
  };

  return (
    <View className="gap-2 pt-2">
      <MonthStepper month={wantedMonth} onChange={turnTo} onJump={jump} />
      <Surface className="px-1 pb-3 pt-3">
        <SidewaysSwipe onSwipe={(by) => turnTo(shiftMonth(wantedMonth, by))}>
          <MonthGrid
            month={month}
            drawDay={(date) => (
              <DayCell
                date={date}
                items={days?.get(date)}
                isSelected={date === selected}
                isToday={date === today}
                isOutside={monthOf(date) !== month}
                onPress={choose}
              />
            )}
          />
        </SidewaysSwipe>
        <Text testID="month-line" size="small" tone="soft" className="px-2 pt-1 text-center">
          {days ? <MonthLine days={days} month={month} /> : t('common.loading')}
        </Text>
      </Surface>
    </View>
  );
}

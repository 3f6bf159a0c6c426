import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/shared/hooks';
import { EARLIEST_DATE, LATEST_DATE, type MonthKey, monthsFromTo } from '@/shared/time';

import { Button } from '../basics/button';
import { type Choice, type ChoiceProps } from '../basics/pill-switch';
import { Stepper } from '../basics/stepper';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';

const YEARS_PER_PAGE = 12;
const FIRST_YEAR = Number(EARLIEST_DATE.slice(0, 4));
const LAST_YEAR = Number(LATEST_DATE.slice(0, 4));

function ChoiceGrid<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          className={`min-w-[25%] grow items-center justify-center rounded-control px-1 ${choice.value === value ? 'bg-accent' : ''}`}
        >
          <Text weight="semibold" tone={choice.value === value ? 'onAccent' : 'ink'}>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface MonthChooserProps {
  value: MonthKey;
  onChange(month: MonthKey): void;
  /** Offers "no month", which is reported as an empty text. */
  emptyLabel?: string;
}

/** A year and then a month: anything in the next ten years is two taps away. */
export function MonthChooser({ value, onChange, emptyLabel }: MonthChooserProps): ReactElement {
  const { t, format } = useWording();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const [pageStart, setPageStart] = useState(year - 1);
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => pageStart + index)
    .filter((each) => each >= FIRST_YEAR && each <= LAST_YEAR)
    .map((each): Choice<number> => ({ value: each, label: String(each) }));
  const months = monthsFromTo(`${year}-01`, `${year}-12`).map((month) => ({
    value: month,
    label: format.month(month, 'shortMonth'),
  }));
  return (
    <View className="gap-2">
      <Stepper
        title={`${years[0]?.label} – ${years[years.length - 1]?.label}`}
        earlierLabel={t('common.earlierYears')}
        laterLabel={t('common.laterYears')}
        canGoEarlier={pageStart > FIRST_YEAR}
        canGoLater={pageStart + YEARS_PER_PAGE <= LAST_YEAR}
        onStep={(by) => setPageStart(pageStart + by * YEARS_PER_PAGE)}
      />
      <ChoiceGrid label={t('common.year')} choices={years} value={year} onChange={setYear} />
      <View className="h-px bg-hairline" />
      <ChoiceGrid label={t('common.month')} choices={months} value={value} onChange={onChange} />
      {emptyLabel ? (
        <Button look="outlined" label={emptyLabel} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

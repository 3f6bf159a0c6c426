import type { ReactElement } from 'react';

import { useSetting, useWording } from '@/shared/hooks';
import { dateOnWeekday, NATIVE_NAMES, APP_LANGUAGES } from '@/shared/i18n';
import type { Settings } from '@/shared/stores';
import type { Tone } from '@/shared/theme';
import type { Weekday } from '@/shared/time';
import { chooseOne, type IconName, MenuRow, useSaving } from '@/shared/ui';

const USUAL_SNOOZES = [5, 10, 15, 30, 60, 120];
const USUAL_WEEK_STARTS: (Weekday | null)[] = [null, 1, 0, 6];

interface SettingRowProps<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  tone: Tone;
  label: string;
  values: readonly Settings[Name][];
  describe(value: Settings[Name]): string;
}

function SettingRow<Name extends keyof Settings>({
  name,
  values,
  describe,
  ...line
}: SettingRowProps<Name>): ReactElement {
  const present = useSetting(name);
  const { saveSettings } = useSaving();
  const choose = async (): Promise<void> => {
    // A backup can bring a value that is not among the usual ones.
    const choices = [...new Set([...values, present])].map((value) => ({
      value,
      label: describe(value),
    }));
    const chosen = await chooseOne(line.label, choices, present);
    if (chosen !== undefined) await saveSettings({ [name]: chosen });
  };
  return <MenuRow {...line} detail={describe(present)} onPress={choose} />;
}

export function LanguageRow(): ReactElement {
  const { t } = useWording();
  return (
    <SettingRow
      name="language"
      icon="language"
      tone="blue"
      label={t('settings.language')}
      values={APP_LANGUAGES}
      describe={(language) => NATIVE_NAMES[language]}
    />
  );
}

export function WeekStartRow(): ReactElement {
  const { t, format } = useWording();
  return (
    <SettingRow
      name="firstWeekday"
      icon="calendar"
      tone="violet"
      label={t('settings.weekStart.label')}
      values={USUAL_WEEK_STARTS}
      describe={(weekday) =>
        weekday === null
          ? t('settings.weekStart.region')
          : format.date(dateOnWeekday(weekday), 'weekday')
      }
    />
  );
}

export function SnoozeRow(): ReactElement {
  const { t } = useWording();
  return (
    <SettingRow
      name="snoozeMinutes"
      icon="alarm"
      tone="orange"
      label={t('settings.snooze.label')}
      values={USUAL_SNOOZES}
      describe={(minutes) =>
        minutes % 60 === 0
          ? t('settings.snooze.hours', { count: minutes / 60 })
          : t('settings.snooze.minutes', { count: minutes })
      }
    />
  );
}

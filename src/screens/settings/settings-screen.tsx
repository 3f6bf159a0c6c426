import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BackUpRow, RestoreRow } from '@/features/backup/ui';
import {
  CurrencyChoice,
  LanguageRow,
  SnoozeRow,
  ThemeSwitch,
  UsageStatisticsRow,
  WeekStartRow,
} from '@/features/change-settings/ui';
import { ExportRow } from '@/features/export-csv/ui';
import { FeedbackRow } from '@/features/send-feedback/ui';
import { useRuntime, useWording } from '@/shared/hooks';
import { GroupHeading, MenuGroup, MenuRow, Screen, ScreenScroll, Text } from '@/shared/ui';

interface GroupProps {
  heading: string;
  footnote?: string;
  children: ReactNode;
}

function Group({ heading, footnote, children }: GroupProps): ReactElement {
  return (
    <View>
      <GroupHeading>{heading}</GroupHeading>
      {children}
      {footnote ? (
        <Text size="small" tone="soft" className="px-1 pt-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useWording();
  const { appVersion } = useRuntime();
  return (
    <Screen title={t('more.Settings.title')}>
      <ScreenScroll>
        <Group heading={t('settings.theme.label')}>
          <ThemeSwitch />
        </Group>
        <Group heading={t('settings.groups.general')}>
          <MenuGroup>
            <LanguageRow />
            <CurrencyChoice />
            <WeekStartRow />
            <SnoozeRow />
          </MenuGroup>
        </Group>
        <Group heading={t('settings.groups.data')} footnote={t('backup.footnote')}>
          <MenuGroup>
            <BackUpRow />
            <RestoreRow />
            <ExportRow />
          </MenuGroup>
        </Group>
        <Group heading={t('settings.groups.privacy')} footnote={t('settings.usage.footnote')}>
          <MenuGroup>
            <UsageStatisticsRow />
          </MenuGroup>
        </Group>
        <Group heading={t('settings.groups.about')}>
          <MenuGroup>
            <FeedbackRow />
            <MenuRow
              icon="information-circle"
              tone="slate"
              label={t('settings.version')}
              detail={appVersion}
            />
          </MenuGroup>
        </Group>
      </ScreenScroll>
    </Screen>
  );
}

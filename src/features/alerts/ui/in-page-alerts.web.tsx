import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime, useWording } from '@/shared/hooks';
import {
  BUTTONS,
  type LocalNotifier,
  type NotificationAction,
  type Notifier,
} from '@/shared/services/notifier';
import { Button, IconButton, IconDisc, oncePerTap, Surface, Text, Touchable } from '@/shared/ui';

/** A browser's notifications have no buttons, so the page shows each alert too, oldest first. */
export function InPageAlerts(): ReactElement | null {
  const { t } = useWording();
  const notifier = useRuntime().notifier as Notifier & LocalNotifier;
  const [entry, ...waiting] = useStore(notifier.tray);
  if (!entry) return null;
  // A press that cannot be saved is reported by the follow-up.
  const press = (action: NotificationAction) =>
    oncePerTap(() => notifier.press(entry, action).catch(console.warn));

  return (
    <ScrollView role="region" aria-label={t('alerts.inPage')} className="max-h-[50%] flex-none">
      <Surface glows role="alert" testID="alert-card" className="mx-3 mt-3 gap-2 p-3">
        <View className="flex-row items-start gap-1">
          <Touchable onPress={press('open')} className="flex-1 flex-row items-center gap-3">
            <IconDisc
              name={entry.channel === 'reminders' ? 'notifications' : 'medkit'}
              tone="accent"
            />
            <View className="flex-1">
              <Text weight="semibold">{entry.title}</Text>
              <Text size="small" tone="soft">
                {entry.body}
              </Text>
              {waiting.length > 0 && (
                <Text size="small" weight="semibold" tone="accent">
                  {t('alerts.moreWaiting', { count: waiting.length })}
                </Text>
              )}
            </View>
          </Touchable>
          <IconButton
            icon="close"
            look="bare"
            label={t('alerts.dismiss')}
            onPress={() => notifier.dismiss(entry.id)}
          />
        </View>
        {entry.buttons && (
          <View className="flex-row flex-wrap gap-2">
            {BUTTONS.map((button) => (
              <Button
                key={button}
                look={button === 'done' ? 'accent' : 'outlined'}
                label={t(`answer.${button}`)}
                onPress={press(button)}
                className="min-w-[45%] max-w-full grow"
              />
            ))}
          </View>
        )}
      </Surface>
    </ScrollView>
  );
}

import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime, useWording } from '@/shared/hooks';
import { Button, IconButton, IconDisc, Text, useBackGesture, useSaving } from '@/shared/ui';

import { ONBOARDING_STEPS } from './onboarding-steps';

export function OnboardingScreen(): ReactElement {
  const { t } = useWording();
  const { notifier } = useRuntime();
  const { saveSettings } = useSaving();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const { name, icon, Content } = ONBOARDING_STEPS[index]!;
  const total = ONBOARDING_STEPS.length;

  const goBack = index > 0 ? () => setIndex(index - 1) : null;
  useBackGesture(goBack);
  const finish = (): Promise<unknown> => saveSettings({ isOnboarded: true });
  // Whatever the answer, the app opens; Home says so if alerts are off.
  const allowAlerts = (): Promise<unknown> =>
    notifier.requestPermission().catch(console.warn).then(finish);

  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-17 flex-row items-center gap-3 px-gutter pb-2 pt-4">
        {goBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
        <View
          accessible
          role="progressbar"
          aria-label={t('onboarding.step', { number: index + 1, total })}
          className="flex-1 flex-row gap-2"
        >
          {ONBOARDING_STEPS.map((step, place) => (
            <View
              key={step.name}
              className={`h-1 flex-1 rounded-full ${place <= index ? 'bg-accent' : 'bg-hairline'}`}
            />
          ))}
        </View>
      </View>
      <ScrollView key={name} contentContainerClassName="gap-3 px-gutter py-4">
        <IconDisc name={icon} tone="accent" size={64} />
        <Text role="heading" aria-level={1} size="heading" weight="bold" className="mt-2">
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text tone="soft" className="mb-3">
          {t(`onboarding.${name}.message`)}
        </Text>
        <Content />
      </ScrollView>
      <View className="gap-1 px-gutter pb-4 pt-2">
        {index < total - 1 ? (
          <Button label={t('onboarding.continue')} onPress={() => setIndex(index + 1)} />
        ) : (
          <>
            <Button label={t('onboarding.alerts.allow')} onPress={allowAlerts} />
            <Button label={t('onboarding.alerts.notNow')} look="bare" onPress={finish} />
          </>
        )}
      </View>
    </View>
  );
}

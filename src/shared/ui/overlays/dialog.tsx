import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { useWording } from '@/shared/hooks';
import { PaletteScope } from '@/shared/theme';

import { Button, type ButtonLook } from '../basics/button';
import { Text } from '../basics/text';

export interface Question<Value> {
  title: string;
  message?: string;
  answers: { value: Value; label: string; look?: ButtonLook }[];
  /** "Cancel" unless given. */
  cancelLabel?: string;
}

interface Asked extends Question<unknown> {
  reply(value: unknown): void;
}

const useQuestion = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** The app's own dialog. It resolves to undefined where the person backs out. */
export function ask<Value>(question: Question<Value>): Promise<Value | undefined> {
  useQuestion.getState().asked?.reply(undefined);
  return new Promise((resolve) => {
    const reply = (value: unknown): void => {
      useQuestion.setState({ asked: null });
      resolve(value as Value | undefined);
    };
    useQuestion.setState({ asked: { ...question, reply } });
  });
}

export async function askToConfirm({
  label,
  look = 'danger',
  ...question
}: Omit<Question<true>, 'answers'> & { label: string; look?: ButtonLook }): Promise<boolean> {
  return (await ask({ ...question, answers: [{ value: true, label, look }] })) ?? false;
}

export function DialogHost(): ReactElement | null {
  const { t } = useWording();
  const asked = useQuestion((state) => state.asked);
  if (!asked) return null;
  const cancel = (): void => asked.reply(undefined);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asked.title}
      onRequestClose={cancel}
    >
      <PaletteScope>
        <View className="flex-1 items-center justify-center bg-scrim px-6 py-16">
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0"
            onPress={cancel}
          />
          <View className="max-h-full w-full max-w-[400px] rounded-card border border-hairline bg-card">
            <ScrollView contentContainerClassName="gap-2 p-5">
              <Text role="heading" size="lead" weight="bold">
                {asked.title}
              </Text>
              {asked.message ? <Text tone="soft">{asked.message}</Text> : null}
              <View className="mt-3 gap-2">
                {asked.answers.map(({ value, label, look }) => (
                  <Button
                    key={label}
                    label={label}
                    look={look}
                    onPress={() => asked.reply(value)}
                  />
                ))}
                <Button
                  label={asked.cancelLabel ?? t('common.cancel')}
                  look="outlined"
                  onPress={cancel}
                />
              </View>
            </ScrollView>
          </View>
        </View>
      </PaletteScope>
    </Modal>
  );
}

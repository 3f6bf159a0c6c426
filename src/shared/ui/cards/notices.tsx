import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/shared/hooks';
import type { Tone } from '@/shared/theme';

import { Button } from '../basics/button';
import { Icon, IconDisc, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Surface } from './surface';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
}

/** Something the person should know, above a screen's content. */
export function Notice({
  icon,
  tone = 'caution',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  return (
    <Surface corner="row" className="flex-row gap-3 p-3.5">
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{title}</Text>
        {message ? (
          <Text size="small" tone="soft">
            {message}
          </Text>
        ) : null}
        {action && <Button look="tinted" className="mt-2 max-w-full self-start" {...action} />}
      </View>
    </Surface>
  );
}

/** What stands where a list would: it says why, and what to do next. */
export function NothingHere({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: NoticeProps & { children?: ReactNode }): ReactElement {
  return (
    <View className="items-center gap-2 px-2 py-10">
      <IconDisc name={icon} tone={tone} size={64} />
      <Text
        role="heading"
        aria-level={2}
        size="title"
        weight="bold"
        className="mt-2 max-w-full text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text tone="soft" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 max-w-full" {...action} />}
      {children}
    </View>
  );
}

export function LoadingRows({ count = 4 }: { count?: number }): ReactElement {
  const { t } = useWording();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-2 pt-2">
      {Array.from({ length: count }, (_, index) => (
        <Surface key={index} corner="row" className="flex-row items-center gap-3 p-3">
          <View className="h-10 w-10 rounded-full bg-well" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-1/2 rounded-full bg-well" />
            <View className="h-2.5 w-1/3 rounded-full bg-well" />
          </View>
        </Surface>
      ))}
    </View>
  );
}

/** Skeleton rows while a query loads, a way to retry if it fails, and then its data. */
export function WhenLoaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const { t } = useWording();
  if (query.isError) {
    return (
      <NothingHere
        icon="alert-circle"
        tone="danger"
        title={t('common.loadFailed')}
        message={t('common.loadFailedHelp')}
        action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
      />
    );
  }
  return query.data === undefined ? (
    <View className="px-gutter">
      <LoadingRows />
    </View>
  ) : (
    children(query.data)
  );
}

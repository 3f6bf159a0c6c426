import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useWording } from '@/shared/hooks';
import { NewerDatabaseError } from '@/shared/services/database';
import { NothingHere, Text } from '@/shared/ui';

function causeOf(error: unknown): 'newer' | 'otherTab' | 'unknown' {
  if (error instanceof NewerDatabaseError) return 'newer';
  // A browser lets one tab at a time hold the database's files.
  return /NoModificationAllowed|Access Handle/i.test(String(error)) ? 'otherTab' : 'unknown';
}

/** Shown in place of the app when its database will not open. Nothing is ever wiped from here. */
export function CannotOpenScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  const { t } = useWording();
  const cause = causeOf(error);
  return (
    <ScrollView role="main" contentContainerClassName="grow justify-center px-gutter py-16">
      <NothingHere
        icon="alert-circle"
        tone="danger"
        title={t('common.cannotOpen.title')}
        message={t(`common.cannotOpen.${cause}`)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      >
        {cause === 'unknown' && (
          <Text selectable size="small" tone="soft" className="mt-4 text-center">
            {String(error)}
          </Text>
        )}
      </NothingHere>
    </ScrollView>
  );
}

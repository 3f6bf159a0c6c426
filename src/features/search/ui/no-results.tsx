import type { ReactElement } from 'react';

import { REMINDER_LIMITS } from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { Button, NothingHere } from '@/shared/ui';

import type { Findings } from '../find-records';
import { LONGEST_QUERY } from '../matching/query';
import { shortened } from './shortened';

interface NoResultsProps {
  findings: Findings;
  /** Absent where no filter is in force. */
  onClearFilters?(): void;
}

export function NoResults({ findings, onClearFilters }: NoResultsProps): ReactElement {
  const { t } = useWording();
  const { text, query, results } = findings;
  if (!query && results.length === 0) {
    return (
      <NothingHere
        icon="notifications"
        title={t('search.empty.first.title')}
        message={t('search.empty.first.message')}
        action={{ label: t('reminder.add'), onPress: () => openScreen('TemplatePicker') }}
      />
    );
  }

  const isHiddenByFilters = results.length > 0;
  const advice =
    text.length > LONGEST_QUERY
      ? t('search.empty.tooLong', { most: LONGEST_QUERY })
      : t('search.empty.unmatched.message');
  return (
    <NothingHere
      icon={isHiddenByFilters ? 'funnel' : 'search'}
      title={t(`search.empty.${isHiddenByFilters ? 'filtered' : 'unmatched'}.title`)}
      message={
        isHiddenByFilters ? t('search.empty.filtered.message', { count: results.length }) : advice
      }
      action={onClearFilters && { label: t('search.filter.clear'), onPress: onClearFilters }}
    >
      {query && text.length <= REMINDER_LIMITS.titleLength && (
        <Button
          look={onClearFilters ? 'outlined' : 'accent'}
          className="mt-1 max-w-full"
          label={t('search.empty.add', { title: shortened(text) })}
          onPress={() => openScreen('TemplatePicker', { title: text })}
        />
      )}
    </NothingHere>
  );
}

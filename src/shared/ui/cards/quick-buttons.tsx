import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';

import { IconButton } from '../basics/button';
import { oncePerTap } from '../basics/once-per-tap';

interface QuickButtonsProps {
  /** Names the row to a screen reader. */
  title: string;
  onDone(): unknown;
  onSnooze?(): unknown;
}

/** The Snooze and Done buttons at the right of a row. */
export function QuickButtons({ title, onDone, onSnooze }: QuickButtonsProps): ReactElement {
  const { t } = useWording();
  return (
    <>
      {onSnooze && (
        <IconButton
          icon="alarm-outline"
          label={t('answer.snoozeNamed', { title })}
          onPress={oncePerTap(onSnooze)}
        />
      )}
      <IconButton
        icon="checkmark"
        look="tinted"
        label={t('answer.doneNamed', { title })}
        onPress={oncePerTap(onDone)}
      />
    </>
  );
}

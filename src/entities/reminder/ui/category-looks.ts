import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

import type { Category, Outcome } from '../model';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_LOOKS: Record<Category, Look> = {
  vehicle: { icon: 'car', tone: 'blue' },
  documents: { icon: 'document-text', tone: 'violet' },
  bills: { icon: 'flash', tone: 'amber' },
  home: { icon: 'home', tone: 'teal' },
  rental: { icon: 'key', tone: 'orange' },
  medicine: { icon: 'medkit', tone: 'pink' },
  garden: { icon: 'leaf', tone: 'lime' },
  pets: { icon: 'paw', tone: 'sand' },
  custom: { icon: 'bookmark', tone: 'slate' },
};

export const OUTCOME_LOOKS: Record<Outcome, Look> = {
  pending: { icon: 'time', tone: 'soft' },
  snoozed: { icon: 'alarm', tone: 'caution' },
  done: { icon: 'checkmark-circle', tone: 'good' },
  skipped: { icon: 'play-skip-forward', tone: 'soft' },
  missed: { icon: 'alert-circle', tone: 'danger' },
};

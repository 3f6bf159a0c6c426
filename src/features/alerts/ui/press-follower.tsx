import { useEffect, useEffectEvent } from 'react';

import {
  describeInstant,
  isAnswered,
  isCurrentExpiry,
  revertChange,
  type ScheduleChange,
} from '@/entities/reminder';
import { useAnswers } from '@/features/answer-reminder/ui';
import { useRuntime, useWording } from '@/shared/hooks';
import { openInTab, openScreen, rootNavigator } from '@/shared/navigation';
import { raiseSheet, showToast, useSaving } from '@/shared/ui';

import { alertKeeperOf } from '../keeping/alert-keeper';
import { findAlerted } from '../keeping/find-alerted';
import type { PressOutcome } from '../keeping/presses';
import type { Subject } from '../payload';
import { DoseList } from './dose-list';

function useFollowUp(): (outcome: PressOutcome) => Promise<void> {
  const { database, clock } = useRuntime();
  const wording = useWording();
  const { t } = wording;
  const answers = useAnswers();
  const { save } = useSaving();
  const find = (subjects: Subject[]) => database.read((reading) => findAlerted(reading, subjects));

  function tellOf(
    changes: ScheduleChange[],
    kind: 'done' | 'skipped' | 'snoozed',
    time = '',
  ): void {
    const title = [...new Set(changes.map(({ after }) => after.reminder.title))].join(', ');
    const undo = (): Promise<unknown> =>
      save(async (writing) => {
        for (const change of [...changes].reverse()) await revertChange(writing, change);
      });
    showToast({
      message: t(`answer.toast.${kind}`, { title, time }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  /** One picker after another, until one is closed without a change. */
  async function rescheduleEach(subjects: Subject[]): Promise<void> {
    for (const subject of subjects) {
      const [before] = await find([subject]);
      if (!before || isAnswered(before.occurrence)) continue;
      await answers.reschedule(before.reminder, before.occurrence);
      const [after] = await find([subject]);
      if (after?.occurrence.dueAt === before.occurrence.dueAt) return;
    }
  }

  async function open(kind: 'open' | 'reschedule' | 'renew', subjects: Subject[]): Promise<void> {
    const [first, ...others] = await find(subjects);
    if (!first) return showToast({ kind: 'info', message: t('alerts.outOfDate') });
    const { reminder, occurrence } = first;
    if (others.length === 0) {
      const { scheduledAt, doseId } = occurrence;
      openScreen('ReminderDetail', { reminderId: reminder.id, focus: { scheduledAt, doseId } });
    } else if (kind === 'open') {
      await raiseSheet({
        title: t('alerts.doses'),
        content: (close) => <DoseList subjects={subjects} onClose={close} />,
      });
    }
    if (kind === 'reschedule') await rescheduleEach(subjects);
    if (kind === 'renew' && isCurrentExpiry(reminder, occurrence) && occurrence.outcome !== 'done')
      await answers.done(reminder, occurrence);
  }

  return async (outcome) => {
    if ('subjects' in outcome) await open(outcome.kind, outcome.subjects);
    else if (outcome.kind === 'snoozed')
      tellOf(outcome.changes, 'snoozed', describeInstant(outcome.until, clock(), wording));
    else if ('changes' in outcome) tellOf(outcome.changes, outcome.kind);
    else if (outcome.kind === 'home') openInTab('HomeTab', 'Home');
    else if (outcome.kind === 'failed')
      showToast({ kind: 'error', message: t('common.saveFailed') });
  };
}

/** Opens what a press on an alert asks for. After a cold start it waits for the navigator. */
export function PressFollower(): null {
  const { outcomes } = alertKeeperOf(useRuntime());
  const followUp = useFollowUp();
  const followAll = useEffectEvent(() => {
    const waiting = outcomes.getState();
    if (waiting.length === 0 || !rootNavigator.isReady()) return;
    outcomes.setState([], true);
    for (const outcome of waiting) followUp(outcome).catch(console.warn);
  });

  useEffect(() => {
    const stops = [
      outcomes.subscribe(() => followAll()),
      rootNavigator.addListener('ready', () => followAll()),
    ];
    followAll();
    return () => stops.forEach((stop) => stop());
  }, [outcomes]);
  return null;
}

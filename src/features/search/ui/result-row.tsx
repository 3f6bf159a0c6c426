import { Fragment, type ReactElement, type ReactNode } from 'react';

import { describeExpiry, describeRepeat, type Reminder, type Standing } from '@/entities/reminder';
import { CATEGORY_LOOKS, DueLine } from '@/entities/reminder/ui';
import { OccurrenceRow } from '@/features/answer-reminder/ui';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted, type Wording } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import { dateOfStamp, todayOf } from '@/shared/time';
import { ItemRow, type ItemRowProps, Span, Text } from '@/shared/ui';

import { highlightsOf, type Piece } from '../matching/highlights';
import type { Query } from '../matching/query';
import type { SearchRecord } from '../records';
import type { Result } from '../results';

/** Weight marks a match as well as colour. */
const marked = (pieces: Piece[], size: 'body' | 'small'): ReactNode =>
  pieces.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="match" size={size} weight="bold" tone="accent">
        {text}
      </Text>
    ) : (
      text
    ),
  );

function StandingLine({
  reminder,
  standing,
}: {
  reminder: Reminder;
  standing: Standing;
}): ReactNode {
  const wording = useWording();
  const moment = useMoment();
  const { state, current, otherMisses } = standing;
  if (current)
    return <DueLine reminder={reminder} occurrence={current} otherMisses={otherMisses} />;
  const expiry =
    reminder.kind === 'expiry' &&
    describeExpiry(dateOfStamp(reminder.anchorAt, moment.zone), todayOf(moment), wording);
  return (
    <Span tone={state === 'overdue' ? 'danger' : 'soft'}>
      {dotted(
        expiry || describeRepeat(reminder, wording),
        reminder.amount !== null && wording.format.money(reminder.amount),
      )}
    </Span>
  );
}

type LedgerLook = Pick<ItemRowProps, 'icon' | 'tone' | 'value' | 'valueDetail' | 'onPress'> & {
  facts: (string | null)[];
};

function ledgerLookOf(
  record: Exclude<SearchRecord, { kind: 'reminder' }>,
  isEnded: boolean,
  { t, format }: Wording,
): LedgerLook {
  switch (record.kind) {
    case 'vehicle':
      return {
        ...CATEGORY_LOOKS.vehicle,
        facts: [record.vehicle.regNumber],
        onPress: () => openScreen('VehicleDetail', { vehicleId: record.id }),
      };
    case 'serviceLog':
      return {
        ...CATEGORY_LOOKS.vehicle,
        icon: 'build',
        facts: [format.date(record.log.date, 'dayMonthYear'), record.vehicleName],
        value: format.money(record.log.cost),
        onPress: () => openScreen('VehicleDetail', { vehicleId: record.log.vehicleId }),
      };
    case 'tenant':
      return {
        ...CATEGORY_LOOKS.rental,
        icon: 'person',
        facts: [t('search.record.rent', { amount: format.money(record.tenant.monthlyRent) })],
        valueDetail: isEnded && t('reminder.state.ended'),
        onPress: () => openScreen('TenantLedger', { tenantId: record.id }),
      };
    case 'debt': {
      const { debt, outstanding } = record.balance;
      return {
        icon: 'wallet',
        tone: 'slate',
        facts: [
          t(`search.record.${debt.direction}`),
          debt.dueDate && t('reminder.wasDue', { time: format.date(debt.dueDate, 'dayMonthYear') }),
        ],
        value: format.money(isEnded ? debt.principal : outstanding),
        valueDetail: isEnded && t('search.record.settled'),
        onPress: () => openScreen('DebtDetail', { debtId: record.id }),
      };
    }
  }
}

export function ResultRow({ result, query }: { result: Result; query: Query | null }): ReactNode {
  const wording = useWording();
  const { record, passages, standing, stage } = result;
  const highlights = query && highlightsOf(passages, query);
  const clues = highlights?.clues ?? [];
  const title = highlights ? marked(highlights.title, 'body') : record.title;
  const withClues = (line: ReactNode): ReactElement => (
    <>
      {line}
      {clues.map((pieces, index) => (
        <Fragment key={index}>
          {index > 0 ? ' · ' : line && '\n'}
          {marked(pieces, 'small')}
        </Fragment>
      ))}
    </>
  );

  if (record.kind !== 'reminder') {
    const { facts, ...look } = ledgerLookOf(record, stage === 'ended', wording);
    const clueTexts = clues.map((pieces) => pieces.map(({ text }) => text).join(''));
    const line = dotted(...facts.filter((fact) => !clueTexts.includes(fact ?? '')));
    const detail = (line !== '' || clues.length > 0) && withClues(line);
    return <ItemRow testID="record-row" {...look} title={title} detail={detail} />;
  }
  const { reminder } = record.tracked;
  return (
    standing && (
      <OccurrenceRow
        reminder={reminder}
        occurrence={standing.current}
        title={title}
        detail={withClues(<StandingLine reminder={reminder} standing={standing} />)}
        valueDetail={stage !== 'active' && wording.t(`reminder.state.${stage}`)}
      />
    )
  );
}

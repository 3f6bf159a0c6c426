import { Fragment, type ReactNode } from 'react';

import { describeExpiry, describeRepeat, type Reminder, type Standing } from '@/entities/reminder';
import { DueLine } from '@/entities/reminder/ui';
import { OccurrenceRow } from '@/features/answer-reminder/ui';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { dateOfStamp, todayOf } from '@/shared/time';
import { ItemRow, Span, Text } from '@/shared/ui';

import { highlightsOf, type Piece } from '../matching/highlights';
import type { Query } from '../matching/query';
import type { Result } from '../results';
import { ledgerLookOf } from './ledger-looks';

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

/** The clues, after those of a row's own facts that no clue repeats. */
function FactsAndClues({
  facts,
  clues,
}: {
  facts: (string | null)[];
  clues: Piece[][];
}): ReactNode {
  const clueTexts = clues.map((pieces) => pieces.map(({ text }) => text).join(''));
  const line = dotted(...facts.filter((fact) => !clueTexts.includes(fact ?? '')));
  return (
    <>
      {line}
      {clues.map((pieces, index) => (
        <Fragment key={index}>
          {(index > 0 || line !== '') && ' · '}
          {marked(pieces, 'small')}
        </Fragment>
      ))}
    </>
  );
}

export function ResultRow({ result, query }: { result: Result; query: Query | null }): ReactNode {
  const wording = useWording();
  const { record, passages, standing, stage } = result;
  const highlights = query && highlightsOf(passages, query);
  const clues = highlights?.clues ?? [];
  const title = highlights ? marked(highlights.title, 'body') : record.title;

  if (record.kind !== 'reminder') {
    const { facts, ...look } = ledgerLookOf(record, stage === 'ended', wording);
    const hasDetail = facts.some(Boolean) || clues.length > 0;
    const detail = hasDetail && <FactsAndClues facts={facts} clues={clues} />;
    return <ItemRow testID="record-row" {...look} title={title} detail={detail} />;
  }
  const { reminder } = record.tracked;
  return (
    standing && (
      <OccurrenceRow
        reminder={reminder}
        occurrence={standing.current}
        title={title}
        detail={
          <>
            <StandingLine reminder={reminder} standing={standing} />
            {record.ownerNames.length + clues.length > 0 && '\n'}
            <FactsAndClues facts={record.ownerNames} clues={clues} />
          </>
        }
        valueDetail={stage !== 'active' && wording.t(`reminder.state.${stage}`)}
      />
    )
  );
}

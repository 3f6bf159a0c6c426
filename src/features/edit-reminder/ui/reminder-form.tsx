import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CATEGORIES, REMINDER_KINDS, type ReminderKind } from '@/entities/reminder';
import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import { AttachmentFields } from '@/features/attachments/ui';
import { useToday, useWording } from '@/shared/hooks';
import {
  AmountField,
  Bound,
  Button,
  ChoiceField,
  PillSwitch,
  ScreenScroll,
  TextField,
} from '@/shared/ui';

import { changesForKind, type ReminderInput } from '../input';
import { LeadDayChips } from './lead-day-chips';
import { LinkFields } from './link-fields';
import { OutlookCard } from './outlook-card';
import { TimingFields } from './timing-fields';
import type { ReminderFormState } from './use-reminder-form';

export function ReminderForm({ state }: { state: ReminderFormState }): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const { editing, form, errorFinder, remove } = state;
  const { scroller, content, place } = errorFinder;
  const { control, getValues, setValue } = form;
  const kind = useWatch({ control, name: 'kind' });

  const switchKind = (chosen: ReminderKind): void => {
    const changes = changesForKind(chosen, getValues(), editing.initial, today);
    for (const [name, value] of Object.entries(changes)) {
      setValue(name as keyof ReminderInput, value, { shouldDirty: true });
    }
    form.clearErrors();
  };

  return (
    <ScreenScroll ref={scroller}>
      <View ref={content} collapsable={false} className="gap-4 pt-2">
        <View ref={place('title')} collapsable={false}>
          <Bound
            as={TextField}
            control={control}
            name="title"
            label={t('editor.title')}
            placeholder={t(kind === 'medicine' ? 'editor.medicineExample' : 'editor.titleExample')}
            selectTextOnFocus={!editing.stored && kind === 'medicine'}
          />
        </View>
        <PillSwitch
          label={t('editor.kind')}
          choices={REMINDER_KINDS.map((value) => ({ value, label: t(`reminder.kind.${value}`) }))}
          value={kind}
          onChange={switchKind}
        />
        <TimingFields state={state} kind={kind} />
        <LeadDayChips control={control} saved={editing.stored?.reminder.leadDays ?? []} />
        <OutlookCard control={control} editing={editing} />
        <View ref={place('amount')} collapsable={false}>
          <Bound
            as={AmountField}
            control={control}
            name="amount"
            label={t('editor.amount')}
            placeholder={t('editor.optional')}
          />
        </View>
        <Bound
          as={ChoiceField<ReminderInput['category']>}
          control={control}
          name="category"
          label={t('editor.category')}
          choices={CATEGORIES.map((value) => ({
            value,
            label: t(`reminder.category.${value}`),
            ...CATEGORY_LOOKS[value],
          }))}
        />
        <LinkFields control={control} />
        <View ref={place('notes')} collapsable={false}>
          <Bound
            as={TextField}
            control={control}
            name="notes"
            label={t('editor.notes')}
            placeholder={t('editor.notesExample')}
            multiline
          />
        </View>
        <AttachmentFields edits={state.attachments} />
        {editing.stored && (
          <Button
            look="danger"
            icon="trash-outline"
            label={t('editor.delete.button')}
            onPress={remove}
          />
        )}
      </View>
    </ScreenScroll>
  );
}

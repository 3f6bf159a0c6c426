import { type ReactElement, useState } from 'react';

import { draftOf, loadScheduleToEdit, REMINDERS_TOPIC, type Schedule } from '@/entities/reminder';
import { inputOfDraft, inputOfTemplate, templateWithId } from '@/features/edit-reminder';
import { ReminderForm, useReminderForm } from '@/features/edit-reminder/ui';
import { useRuntime, useStored, useWording } from '@/shared/hooks';
import { closeScreens, type ScreenProps } from '@/shared/navigation';
import { useIsCramped } from '@/shared/theme';
import { todayOf } from '@/shared/time';
import { Button, IconButton, NothingHere, Screen, WhenLoaded } from '@/shared/ui';

import { closeEditor, closeScreensOfReminder } from './leaving';

type EditorProps = ScreenProps<'ReminderEditor'>;

function Editor({ route, stored }: EditorProps & { stored: Schedule | null }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { clock } = useRuntime();
  const isCramped = useIsCramped();
  const { key, params } = route;
  const [initial] = useState(() =>
    'templateId' in params
      ? inputOfTemplate(templateWithId(params.templateId), params, todayOf(clock()), wording)
      : inputOfDraft(draftOf(stored!, clock().zone), wording),
  );
  const state = useReminderForm(
    { initial, stored },
    { onSaved: () => closeEditor(key), onDeleted: closeScreensOfReminder },
  );
  // In the title bar, where neither the keyboard nor a toast can cover it.
  const save = { label: t('common.save'), onPress: state.submit };
  return (
    <Screen
      title={t(stored ? 'editor.editTitle' : 'editor.newTitle')}
      actions={
        isCramped ? <IconButton icon="checkmark" look="accent" {...save} /> : <Button {...save} />
      }
    >
      <ReminderForm state={state} />
    </Screen>
  );
}

function StoredEditor({ route, reminderId }: EditorProps & { reminderId: string }): ReactElement {
  const { t } = useWording();
  const query = useStored({
    // Keyed by this visit, so that the fields never start from a cached older version.
    key: ['reminder-to-edit', route.key],
    topics: [REMINDERS_TOPIC],
    read: (reading) => loadScheduleToEdit(reading, reminderId),
  });
  if (query.data) return <Editor route={route} stored={query.data} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <WhenLoaded query={query}>
        {() => (
          <NothingHere
            icon="trash-outline"
            title={t('reminder.refusal.gone')}
            action={{ label: t('common.close'), onPress: () => closeScreens() }}
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}

export function ReminderEditorScreen({ route }: EditorProps): ReactElement {
  return 'reminderId' in route.params ? (
    <StoredEditor route={route} reminderId={route.params.reminderId} />
  ) : (
    <Editor route={route} stored={null} />
  );
}

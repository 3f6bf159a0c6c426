import { addReminder, readTrackedReminders, type ReminderDraft } from '@/entities/reminder';
import { createRuntime } from '@/shared/runtime';
import migrations from '~app/migrations.json';
import { createNodeDevice, type NodeDeviceOptions } from '~tools/simulation/node-device';

/** The app on real SQLite, without screens or lifecycle. Pass `device` to open the same data again. */
export async function openTestApp(options: NodeDeviceOptions, device = createNodeDevice(options)) {
  const runtime = await createRuntime(device, migrations);
  const { read, write } = runtime.database;
  return {
    device,
    runtime,
    read,
    write,
    add: async (draft: ReminderDraft) =>
      (await write((writing) => addReminder(writing, draft))).reminder.id,
    tracked: async (id: string) => (await read(readTrackedReminders)).get(id)!,
  };
}

export type TestApp = Awaited<ReturnType<typeof openTestApp>>;

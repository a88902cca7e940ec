import { openDatabase } from './database/connection';
import { createSaver } from './storage/saver';
import { openAllowanceStore } from './stores/allowance.store';
import { openEntitlementStore } from './stores/entitlement.store';
import { createNoticeStore } from './stores/notice.store';
import { openReminderStore } from './stores/reminder.store';
import { openSettingsStore } from './stores/settings.store';
import { createTimeStore } from './stores/time.store';

/**
 * Opens all that the app runs on, free of React: `{ services, database, stores, fail, save }`.
 * It rejects if saved data cannot be read, and replaces none of it.
 */
export async function openCore(services) {
  const notice = createNoticeStore(services);
  const { fail } = notice.getState();
  const basics = { services, fail, save: createSaver(fail) };

  // Settings come first, as they say whether a failure in the rest may be reported.
  const settings = await openSettingsStore(basics);
  const database = await openDatabase(services.sqlite);
  const stores = {
    notice,
    settings,
    time: createTimeStore(services),
    allowance: await openAllowanceStore({ ...basics, database }),
    entitlement: await openEntitlementStore(basics),
  };
  const reminder = await openReminderStore({ ...basics, database, stores });

  return { ...basics, database, stores: { ...stores, reminder } };
}

import { openDatabase } from './database/connection';
import { openAllowanceStore } from './stores/allowance.store';
import { openEntitlementStore } from './stores/entitlement.store';
import { createNoticeStore } from './stores/notice.store';
import { openReminderStore } from './stores/reminder.store';
import { openSettingsStore } from './stores/settings.store';
import { createTimeStore } from './stores/time.store';

/**
 * Opens all that the app runs on, free of React: `{ services, database, stores, fail }`.
 * It rejects if saved data cannot be read, and changes none of it.
 */
export async function openCore(services) {
  const notice = createNoticeStore(services);
  const { fail } = notice.getState();
  const database = await openDatabase(services.sqlite);
  const core = { services, database, fail, stores: { notice, time: createTimeStore(services) } };

  const [settings, allowance, entitlement, reminder] = await Promise.all([
    openSettingsStore(core),
    openAllowanceStore(core),
    openEntitlementStore(core),
    openReminderStore(core),
  ]);
  Object.assign(core.stores, { settings, allowance, entitlement, reminder });
  return core;
}

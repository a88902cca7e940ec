import { finishRestore } from './backup/finishRestore';
import { FAILURES } from './constants/failures.constants';
import { openDatabase } from './database/connection';
import { createSaver } from './storage/saver';
import { openAllowanceStore } from './stores/allowance.store';
import { openEntitlementStore } from './stores/entitlement.store';
import { createNoticeStore } from './stores/notice.store';
import { openReminderStore } from './stores/reminder.store';
import { openSettingsStore } from './stores/settings.store';
import { createTimeStore } from './stores/time.store';

/** A fault that comes back with every swing is still one fault. */
function createReporter({ crashReports }) {
  const reported = new Set();

  return (error) => {
    if (!reported.has(error.message)) crashReports.report(error);
    reported.add(error.message);
  };
}

/**
 * Opens all that the app runs on, free of React: `{ services, database, stores, report, fail, save,
 * close }`. It rejects if saved data cannot be read, and replaces none of it.
 */
export async function openCore(services, { onDamage } = {}) {
  await finishRestore(services);

  const report = createReporter(services);
  const notice = createNoticeStore(report);
  const { fail, markSaved, markUnsaved, retract } = notice.getState();
  const saver = createSaver({ onFailed: markUnsaved, onRecovered: markSaved });
  const basics = { services, report, fail, save: saver.save };

  // Settings come first, as they say whether a failure in the rest may be reported.
  const settings = await openSettingsStore(basics);
  const database = await openDatabase(services.sqlite, { onDamage });
  database.onWrite(() => retract(FAILURES.change));

  const stores = {
    notice,
    settings,
    time: createTimeStore(services),
    allowance: await openAllowanceStore({ ...basics, database }),
    entitlement: await openEntitlementStore(basics),
  };
  const reminder = await openReminderStore({ ...basics, database, stores });

  return {
    ...basics,
    database,
    stores: { ...stores, reminder },

    close() {
      saver.stop();
      return database.whenIdle();
    },
  };
}

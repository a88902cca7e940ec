import { createStore } from 'zustand/vanilla';
import { BillingError, entitlementSchema } from '../domain/access/entitlement';
import { orAfter } from '../helpers/async.helper';
import { createSavedObject } from '../storage/savedObject';

export const STORE_PATIENCE_MS = 10_000;

export async function openEntitlementStore({ services, save }) {
  const { billing, clock, crashReports } = services;
  const saved = createSavedObject(services, 'entitlement', entitlementSchema);
  const entitlement = (await saved.load()) ?? entitlementSchema.parse({});

  // Questions are numbered, so that a late answer to an old one cannot undo a newer answer.
  let lastAsked = 0;
  let lastAnswered = 0;
  const nextNumber = () => (lastAsked += 1);

  function outcomeOfFailure(error) {
    if (error instanceof BillingError) return error.reason;
    crashReports.report(error);
    return 'unreachable';
  }

  return createStore((set, get) => {
    const write = () => saved.save(get().entitlement);
    let checksUnderWay = 0;

    function accept(answer, number) {
      if (number > lastAnswered) {
        lastAnswered = number;
        const hadPro = get().entitlement.hadPro || get().entitlement.isPro;
        set({ entitlement: { ...answer, hadPro, lastCheckedAt: clock.now() } });
        save('entitlement', write);
      }
      if (answer.isPro) return 'pro';
      return answer.isPending ? 'pending' : 'none';
    }

    // We stop waiting for a slow store, but its answer still counts when it comes.
    function ask(question) {
      const number = nextNumber();
      const outcome = question().then((answer) => accept(answer, number), outcomeOfFailure);
      return orAfter(outcome, STORE_PATIENCE_MS, 'unreachable');
    }

    return {
      entitlement,
      isChecking: true,

      async check() {
        checksUnderWay += 1;
        set({ isChecking: true });
        await ask(billing.getEntitlement);
        checksUnderWay -= 1;
        set({ isChecking: checksUnderWay > 0 });
      },

      // These resolve to "pro", "pending", "none", or the reason of a BillingError.
      restore: () => ask(billing.restore),
      purchase: (productId, signal) =>
        billing
          .purchase(productId, signal)
          .then((answer) => accept(answer, nextNumber()), outcomeOfFailure),
    };
  });
}

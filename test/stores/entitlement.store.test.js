import { openCore } from '../../src/core';
import { NO_PRO, PRODUCT_IDS } from '../../src/domain/access/entitlement';
import { currentAccess } from '../../src/stores/current';
import { createPhone } from '../fakes/phone.fake';

test('a late answer to an old check cannot undo a newer purchase', async () => {
  const { services } = createPhone();
  const core = await openCore(services);
  const { check, purchase } = core.stores.entitlement.getState();
  let answerCheck;
  services.billing.getEntitlement = () => new Promise((resolve) => (answerCheck = resolve));

  const checking = check();
  await purchase(PRODUCT_IDS.monthly);
  answerCheck(NO_PRO);
  await checking;

  expect(currentAccess(core).isPro).toBe(true);
});

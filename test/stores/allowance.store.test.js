import * as fc from 'fast-check';
import { openCore } from '../../src/core';
import { DEMO } from '../../src/domain/access/allowance';
import { createPhone } from '../fakes/phone.fake';
import { expectWarnings } from '../support/warnings';

const allowanceOf = (core) => core.stores.allowance.getState().allowance;

test('no order of spending and restarting raises a counter or takes it under zero', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('restart', ...Object.keys(DEMO)), { size: 'large' }),
      async (steps) => {
        const { services } = createPhone();
        let core = await openCore(services);
        for (const step of steps) {
          if (step === 'restart') core = await openCore(services);
          else await core.stores.allowance.getState().spend(step);
        }

        for (const [counter, full] of Object.entries(DEMO)) {
          expect(allowanceOf(core)[counter]).toBe(
            Math.max(0, full - steps.filter((step) => step === counter).length),
          );
        }
      },
    ),
    { numRuns: 30 },
  ));

const SPENT = { swingsLeft: 0, workoutsLeft: 0, replaysLeft: 0 };

async function allowanceFrom(text) {
  const { services } = createPhone();
  services.storage.items.set('allowance', text);

  return allowanceOf(await openCore(services));
}

test.each(['null', '[]', '{"swingsLeft":99,"workoutsLeft":-1,"replaysLeft":"5"}'])(
  'the damaged allowance %s is no fresh demo',
  async (text) => {
    expect(await allowanceFrom(text)).toMatchObject(SPENT);
  },
);

test('an allowance that was cut short is no fresh demo', async () => {
  expectWarnings(/JSON/);
  expect(await allowanceFrom('{"swingsLe')).toMatchObject(SPENT);
});

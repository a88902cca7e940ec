import { openCore } from '../../src/core';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { currentSettings } from '../../src/stores/current';
import { createPhone } from '../fakes/phone.fake';

test('a damaged field falls back to its default and leaves the others', async () => {
  const settings = {
    sport: 'squash',
    goalSwings: 30,
    units: 'mph',
    sensitivity: 9,
    reminderTime: '25:00',
  };
  const core = await openCore(createPhone({ saved: { settings } }).services);

  expect(currentSettings(core)).toEqual({ ...DEFAULT_SETTINGS, goalSwings: 30, units: 'mph' });
});

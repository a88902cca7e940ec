import { accessFor, settingsInForce } from '../domain/access/access';

// For code outside React. Components get the same from useAccess and useSettings.

export const currentAccess = ({ services, stores }) =>
  accessFor({
    allowance: stores.allowance.getState().allowance,
    entitlement: stores.entitlement.getState().entitlement,
    now: services.clock.now(),
  });

export const currentSettings = (core) =>
  settingsInForce(core.stores.settings.getState().settings, currentAccess(core));

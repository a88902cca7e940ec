const CHECK_STORAGE = 'Check that your phone has free storage.';

export const FAILURES = {
  settings: `Couldn’t save your settings. ${CHECK_STORAGE}`,
  allowance: `Couldn’t save your demo progress. ${CHECK_STORAGE}`,
  entitlement: `Couldn’t save your subscription status for offline use. ${CHECK_STORAGE}`,
  swings: `Couldn’t save your latest swings. ${CHECK_STORAGE}`,
  change: `Couldn’t save that change. ${CHECK_STORAGE}`,
  read: 'Couldn’t read your saved data.',
  reminder: 'Couldn’t set your reminder. Switch it off and on to try again.',
  sounds: 'Couldn’t load the hit sounds. Your swings still count.',
  preview: 'Couldn’t play that sound.',
  timePicker: 'Couldn’t open the clock. Try again.',
  link: 'Couldn’t open that page on this phone.',
};

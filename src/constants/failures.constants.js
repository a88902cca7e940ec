import { MAX_BACKUP_MB } from '../domain/backupFile';

export const FAILURES = {
  change: 'Couldn’t save that change.',
  read: 'Couldn’t read your saved data.',
  reminder: 'Couldn’t set your reminder. Switch it off and on to try again.',
  sounds: 'Couldn’t load the hit sounds. Your swings still count.',
  preview: 'Couldn’t play that sound.',
  timePicker: 'Couldn’t open the clock. Try again.',
  link: 'Couldn’t open that page on this phone.',
  file: 'Couldn’t save the file.',
  restore: 'Couldn’t do that, so nothing has changed.',
};

/** What the player is told while a write of each subject is still being tried. */
export const UNSAVED = {
  swings: 'Couldn’t save your latest swings yet.',
  settings: 'Couldn’t save your settings yet.',
  allowance: 'Couldn’t save your demo progress yet.',
  entitlement: 'Couldn’t save your subscription for offline use yet.',
};

export const BACKUP_REFUSALS = {
  tooLarge: `That file is over ${MAX_BACKUP_MB} MB, which is too large to restore.`,
  empty: 'That file is empty.',
  foreign: 'That file isn’t a Thwock backup.',
  cutOff: 'That backup is cut off. Copy or download it again.',
  newer: 'That backup is from a newer Thwock. Update the app first.',
  damaged: 'That backup is damaged.',
};

const FULL_DISK = /disk is full|no space left|ENOSPC/i;

/** Blames the phone's storage only when that is the cause. */
export const withCause = (message, error) =>
  FULL_DISK.test(error.message) ? `${message} Your phone’s storage is full.` : message;

/** The files in the app's data folder. docs/stored-data.md says how a restore moves through them. */
export const FILES = {
  live: 'thwock.db',
  staged: 'staged.db',
  pending: 'pending.db',
  outgoing: 'outgoing',
};

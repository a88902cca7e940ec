/** "Thwk", in the place that SQLite keeps for saying whose file it is. Only a backup has it. */
export const BACKUP_APPLICATION_ID = 0x5468776b;

export const MAX_BACKUP_MB = 500;
export const HEADER_BYTES = 100;

const SQLITE_MAGIC = 'SQLite format 3\0';
const OFFSETS = { pageSize: 16, pageCount: 28, format: 60, applicationId: 68 };

/** Why a file cannot be restored: "tooLarge", "empty", "foreign", "cutOff", "newer" or "damaged". */
export class BackupError extends Error {
  constructor(reason) {
    super(`The backup was refused: ${reason}`);
    this.reason = reason;
  }
}

export function checkBackupSize(size) {
  if (size > MAX_BACKUP_MB * 1e6) throw new BackupError('tooLarge');
}

/** Refuses what a file's first bytes show to be no whole backup that this release can read. */
export function checkBackupHeader(header, { size, latestFormat }) {
  checkBackupSize(size);
  if (size === 0) throw new BackupError('empty');

  const start = String.fromCharCode(...header.subarray(0, SQLITE_MAGIC.length));
  if (!SQLITE_MAGIC.startsWith(start)) throw new BackupError('foreign');
  if (size < HEADER_BYTES) throw new BackupError('cutOff');

  const view = new DataView(header.buffer, header.byteOffset, HEADER_BYTES);
  if (view.getUint32(OFFSETS.applicationId) !== BACKUP_APPLICATION_ID) {
    throw new BackupError('foreign');
  }
  if (view.getUint32(OFFSETS.format) > latestFormat) throw new BackupError('newer');
  if (size < view.getUint16(OFFSETS.pageSize) * view.getUint32(OFFSETS.pageCount)) {
    throw new BackupError('cutOff');
  }
}

export const MAX_BACKUP_BYTES = 100_000_000;

export type BackupErrorCode =
  | "too_large"
  | "empty"
  | "malformed"
  | "foreign"
  | "newer_format"
  | "invalid_value"
  | "duplicate_record"
  | "missing_reference";

export class BackupError extends Error {
  override readonly name = "BackupError";

  /** `path` locates the offending value in the file, for example `cravings.12.intensity`. */
  constructor(
    readonly code: BackupErrorCode,
    readonly path = "",
  ) {
    super(`Backup rejected: code=${code} path=${path}`);
  }
}

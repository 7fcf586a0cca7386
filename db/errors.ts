export type DatabaseProblem = "damaged" | "newer_version" | "disk_full" | "locked" | "unknown";

export class NewerDatabaseError extends Error {
  override readonly name = "NewerDatabaseError";

  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} is newer than the supported version ${supportedVersion}.`);
  }
}

/** expo-sqlite exposes SQLite's result only as text inside the error message. */
export function classifyDatabaseError(error: unknown): DatabaseProblem {
  if (error instanceof NewerDatabaseError) return "newer_version";
  const message = String(error);
  if (/not a database|disk image is malformed|malformed database schema/i.test(message)) return "damaged";
  if (/disk is full|no space left|quota/i.test(message)) return "disk_full";
  if (/database is locked|access handle/i.test(message)) return "locked";
  return "unknown";
}

export const MAX_CRASH_REPORTS = 20;
const MAX_FRAMES = 30;

const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;
/** Captures the function name, line and column of a Hermes or V8 frame, and leaves out its path. */
const STACK_FRAME = /^ {4}at (?:(?:async |new )?([\w$.<>?]{1,80}) \()?.*:(\d+):(\d+)\)?$/;

export interface CrashReport {
  at: string;
  appVersion: string;
  systemVersion: string;
  errorType: string;
  frames: string[];
}

/** Extracts allow-listed fields only. The message is dropped because it can quote the user's text. */
export function describeError(error: unknown): Pick<CrashReport, "errorType" | "frames"> {
  if (!(error instanceof Error)) return { errorType: "NonError", frames: [] };

  const messageLineCount = error.message.split("\n").length;
  const frames = (error.stack ?? "")
    .split("\n")
    .slice(messageLineCount)
    .flatMap((line) => {
      const match = STACK_FRAME.exec(line);
      return match ? [`${match[1] ?? "anonymous"}:${match[2]}:${match[3]}`] : [];
    });
  return { errorType: ERROR_TYPE.test(error.name) ? error.name : "Error", frames: frames.slice(0, MAX_FRAMES) };
}

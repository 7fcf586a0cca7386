export interface UncaughtErrors {
  /** Returns a function that unsubscribes. */
  subscribe(listener: (error: unknown) => Promise<void>): () => void;
}

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    // The default handler ends the process on a fatal error, so it runs after `listener` has settled.
    ErrorUtils.setGlobalHandler((error, isFatal) => void listener(error).finally(() => defaultHandler(error, isFatal)));
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};

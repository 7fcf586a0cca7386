export const DURATION_MS = { transition: 250, toast: 4000, toastWithAction: 10_000 } as const;

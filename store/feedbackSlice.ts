import { t } from "@/i18n";

import type { SliceContext } from "./types";

interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackSlice {
  toast: ToastRequest | null;
  confirmation: (ConfirmationRequest & { onAnswer: (isConfirmed: boolean) => void }) | null;
  showToast(message: string, action?: ToastRequest["action"]): void;
  hideToast(): void;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Handles `error` and returns `message` for display, with advice added if the disk is full. */
  reportError(error: unknown, message: string): string;
  /** Runs a write that has no form to show an error in. A failure shows a toast with Retry. */
  runWrite(write: () => Promise<void>): void;
  /** Asks first, then runs `deletion` through `runWrite`. */
  confirmDeletion(request: ConfirmationRequest, deletion: () => Promise<void>): Promise<void>;
}

export function createFeedbackSlice({ set, get }: SliceContext): FeedbackSlice {
  return {
    toast: null,
    confirmation: null,

    showToast: (message, action) => set({ toast: { message, action } }),

    hideToast: () => set({ toast: null }),

    requestConfirmation: (request) =>
      new Promise((resolve) => {
        get().confirmation?.onAnswer(false);
        const onAnswer = (isConfirmed: boolean) => {
          set({ confirmation: null });
          resolve(isConfirmed);
        };
        set({ confirmation: { ...request, onAnswer } });
      }),

    async confirmDeletion(request, deletion) {
      if (await get().requestConfirmation({ ...request, isDestructive: true })) get().runWrite(deletion);
    },

    reportError: (error, message) =>
      get().handleDatabaseError(error) === "disk_full" ? `${message} ${t("problems.diskFull")}` : message,

    runWrite(write) {
      write().catch((error: unknown) => {
        get().showToast(get().reportError(error, t("problems.action")), {
          label: t("common.retry"),
          onPress: () => get().runWrite(write),
        });
      });
    },
  };
}

import type { RefusalCode } from "@/contract/purchase";

export const UNLOCKED = {
  status: "ok",
  value: { premium: true, purchaseId: expect.any(String), verifiedAt: expect.any(String) },
};

export const SERVER_FAILURE = { status: "retryable", reason: "server" };

export function createRefusal(code: RefusalCode | null) {
  return { status: "refused", code };
}

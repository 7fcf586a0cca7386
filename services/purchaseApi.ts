import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse, HttpStatusCode, isAxiosError } from "axios";
import * as v from "valibot";

import {
  type EntitlementResponse,
  entitlementResponseSchema,
  errorResponseSchema,
  type PriceResponse,
  priceResponseSchema,
  PURCHASE_PATHS,
  type RefusalCode,
  type RestoreRequest,
  type VerifyRequest,
} from "@/contract/purchase";

const REQUEST_TIMEOUT_MS = 10_000;
const RETRYABLE_CLIENT_STATUSES: number[] = [HttpStatusCode.RequestTimeout, HttpStatusCode.TooManyRequests];

export type PurchaseApiResult<T> =
  | { status: "ok"; value: T }
  // No connection, or the connection was dropped.
  | { status: "unreachable" }
  // "server" covers 5xx, 408, 429 and a success response that does not match its schema.
  | { status: "retryable"; reason: "timeout" | "server" | "payment_pending" }
  // Any other 4xx. `code` is null when the body has no known refusal code.
  | { status: "refused"; code: RefusalCode | null };

/** Network and HTTP outcomes are results: no method rejects because of them. */
export interface PurchaseApi {
  getPrice(): Promise<PurchaseApiResult<PriceResponse>>;
  verifyPurchase(request: VerifyRequest): Promise<PurchaseApiResult<EntitlementResponse>>;
  restorePurchase(request: RestoreRequest): Promise<PurchaseApiResult<EntitlementResponse>>;
}

export function createPurchaseApi(baseUrl: string): PurchaseApi {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });

  async function sendRequest<T>(
    config: AxiosRequestConfig,
    schema: v.GenericSchema<unknown, T>,
  ): Promise<PurchaseApiResult<T>> {
    try {
      return parseResponse(await client.request(config), schema);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (error.code === AxiosError.ETIMEDOUT) return { status: "retryable", reason: "timeout" };
      return { status: "unreachable" };
    }
  }

  const requestEntitlement = (url: string, data: VerifyRequest | RestoreRequest) =>
    sendRequest({ method: "POST", url, data }, entitlementResponseSchema);

  // Fields are copied by name, so that no other property of the caller's object leaves the device.
  return {
    getPrice: () => sendRequest({ method: "GET", url: PURCHASE_PATHS.price }, priceResponseSchema),
    verifyPurchase: ({ installId, purchaseId, receipt, store }) =>
      requestEntitlement(PURCHASE_PATHS.verify, { installId, purchaseId, receipt, store }),
    restorePurchase: ({ installId, purchaseId }) =>
      requestEntitlement(PURCHASE_PATHS.restore, { installId, purchaseId }),
  };
}

function parseResponse<T>(
  { status, data }: AxiosResponse<unknown>,
  schema: v.GenericSchema<unknown, T>,
): PurchaseApiResult<T> {
  if (status >= 200 && status < 300) {
    const body = v.safeParse(schema, data);
    if (body.success) return { status: "ok", value: body.output };
  }
  if (status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)) {
    const code = v.is(errorResponseSchema, data) ? (data.code ?? null) : null;
    return code === "payment_pending" ? { status: "retryable", reason: code } : { status: "refused", code };
  }
  return { status: "retryable", reason: "server" };
}

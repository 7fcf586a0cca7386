import * as v from "valibot";

export const PURCHASE_PATHS = {
  price: "/price",
  verify: "/entitlement/verify",
  restore: "/entitlement/restore",
} as const;

/** Store identifiers, purchase tokens and JWS receipts are all printable ASCII without spaces. */
const storeStringSchema = v.pipe(v.string(), v.regex(/^[!-~]+$/));
const purchaseIdSchema = v.pipe(storeStringSchema, v.maxLength(1024));
const installIdSchema = v.pipe(v.string(), v.uuid());

const storeNameSchema = v.picklist(["apple", "google"]);

export const priceResponseSchema = v.object({
  /** In major units, for example 14.99. */
  price: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  /** ISO 4217 code. */
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
});

export const verifyRequestSchema = v.object({
  installId: installIdSchema,
  /** The id that the device's store reported. The server does not trust it: keep the one in the response. */
  purchaseId: purchaseIdSchema,
  /** Apple's signed transaction (JWS) or Google's purchase token. */
  receipt: storeStringSchema,
  /** When absent, a receipt that is a JWS is Apple's and any other is Google's. */
  store: v.optional(storeNameSchema),
});

export const restoreRequestSchema = v.object({
  installId: installIdSchema,
  /** The `purchaseId` of an earlier entitlement response. */
  purchaseId: purchaseIdSchema,
});

export const entitlementResponseSchema = v.object({
  /** Always true: a purchase that does not unlock premium is a 4xx with a refusal code. */
  premium: v.literal(true),
  purchaseId: purchaseIdSchema,
  verifiedAt: v.pipe(v.string(), v.isoTimestamp()),
});

const refusalCodeSchema = v.picklist([
  // The request does not match its schema.
  "invalid_request",
  // The receipt is not the store's proof of a purchase of this product in this app.
  "invalid_receipt",
  // Restore only: this install never verified this purchase.
  "purchase_unknown",
  // The store refunded, revoked or cancelled the purchase. The only code that ends a cached entitlement.
  "purchase_refunded",
  // The store has not received the payment yet. The same request can succeed later.
  "payment_pending",
]);

/** The body of every 4xx and 5xx. Only a refusal has a `code`; `message` is for developers, not for users. */
export const errorResponseSchema = v.object({
  code: v.optional(refusalCodeSchema),
  message: v.optional(v.string()),
});

export type StoreName = v.InferOutput<typeof storeNameSchema>;
export type PriceResponse = v.InferOutput<typeof priceResponseSchema>;
export type VerifyRequest = v.InferOutput<typeof verifyRequestSchema>;
export type RestoreRequest = v.InferOutput<typeof restoreRequestSchema>;
export type EntitlementResponse = v.InferOutput<typeof entitlementResponseSchema>;
export type RefusalCode = v.InferOutput<typeof refusalCodeSchema>;
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;

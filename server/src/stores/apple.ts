import {
  APIError,
  APIException,
  Environment,
  Type,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import { FetchError } from "node-fetch";

import { RefusalError, StoreError } from "../errors";
import { AppleApiClient, type AppleCredentials, type SignedEnvironment } from "./appleApiClient";
import { AppleVerifier } from "./appleVerifier";
import type { Store, StorePurchase } from "./store";

const LOOKUP_OPERATION = "Apple getTransactionInfo";

export interface AppleStoreOptions {
  credentials: AppleCredentials;
  appAppleId: number;
  productId: string;
  rootCertificates: Buffer[];
  apiUrls: Record<SignedEnvironment, string>;
}

export function createAppleStore(options: AppleStoreOptions): Store {
  const production = createEnvironment(Environment.PRODUCTION, options);
  const sandbox = createEnvironment(Environment.SANDBOX, options);

  /** App Review and TestFlight buy in Sandbox, so a production server accepts both environments. */
  async function decodeReceipt(receipt: string) {
    try {
      return await production.verifier.verifyAndDecodeTransaction(receipt).catch((error: unknown) => {
        if (!isEnvironmentMismatch(error)) throw error;
        return sandbox.verifier.verifyAndDecodeTransaction(receipt);
      });
    } catch (error) {
      throw new RefusalError("invalid_receipt", `receipt failed verification: ${describeError(error)}`);
    }
  }

  /** Returns Apple's current record of the transaction, or null when Apple does not find it. */
  async function fetchTransaction({ isSandbox, storeReference }: StorePurchase) {
    const { client, verifier } = isSandbox ? sandbox : production;
    try {
      const { signedTransactionInfo = "" } = await client.getTransactionInfo(storeReference);
      return await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    } catch (error) {
      if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return null;
      throw new StoreError(LOOKUP_OPERATION, describeError(error));
    }
  }

  /** A receipt that was saved before a refund still verifies, so only Apple's current record shows the refund. */
  async function confirmPurchase(purchase: StorePurchase, createNotFoundError: () => Error) {
    const transaction = await fetchTransaction(purchase);
    if (!transaction) throw createNotFoundError();
    if (transaction.transactionId !== purchase.storeReference) {
      throw new StoreError(LOOKUP_OPERATION, "response has a different transactionId");
    }
    if (transaction.revocationDate !== undefined) {
      throw new RefusalError("purchase_refunded", "Apple refunded or revoked the transaction");
    }
  }

  return {
    async verifyReceipt(receipt) {
      const { transactionId, productId, type, environment } = await decodeReceipt(receipt);
      if (!transactionId || productId !== options.productId || type !== Type.NON_CONSUMABLE) {
        throw new RefusalError("invalid_receipt", `receipt is not for the non-consumable ${options.productId}`);
      }
      const isSandbox = environment === Environment.SANDBOX;
      const purchase: StorePurchase = { store: "apple", isSandbox, storeReference: transactionId };
      // Apple signed this transaction, so "not found" means that its API lags behind a new purchase.
      await confirmPurchase(purchase, () => new StoreError(LOOKUP_OPERATION, "signed transaction not found yet"));
      return purchase;
    },

    recheckPurchase: (purchase) =>
      confirmPurchase(purchase, () => new RefusalError("purchase_unknown", "Apple no longer has the transaction")),
  };
}

function createEnvironment(environment: SignedEnvironment, options: AppleStoreOptions) {
  const { credentials, rootCertificates, appAppleId, apiUrls } = options;
  return {
    client: new AppleApiClient(credentials, environment, apiUrls[environment]),
    verifier: new AppleVerifier(rootCertificates, environment, credentials.bundleId, appAppleId),
  };
}

function isEnvironmentMismatch(error: unknown): boolean {
  return error instanceof VerificationException && error.status === VerificationStatus.INVALID_ENVIRONMENT;
}

function describeError(error: unknown): string {
  if (error instanceof VerificationException) return VerificationStatus[error.status];
  if (error instanceof APIException) return `HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`;
  if (error instanceof FetchError) return error.code ?? error.type;
  return "malformed response";
}

import { generateKeyPairSync } from "node:crypto";

import { APIError, type JWSTransactionDecodedPayload } from "@apple/app-store-server-library";
import jwt from "jsonwebtoken";

import { createAppleSigner, createTransaction } from "./appleSigner";
import { startFakeApi } from "./fakeApi";
import { APP_ID } from "./identifiers";

/** Serves Get Transaction Info, with each environment under a path prefix of its name. */
export async function startFakeApple() {
  const signer = createAppleSigner();
  const apiKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentials = {
    privateKey: apiKey.privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    keyId: "TESTKEY123",
    issuerId: "test-issuer",
    bundleId: APP_ID,
  };
  const signedTransactions = new Map<string, string>();

  const api = await startFakeApi((app) => {
    app.get<{ Params: { environment: string; transactionId: string } }>(
      "/:environment/inApps/v1/transactions/:transactionId",
      async ({ headers, params }, reply) => {
        try {
          const token = headers.authorization?.replace("Bearer ", "") ?? "";
          jwt.verify(token, apiKey.publicKey, { audience: "appstoreconnect-v1", issuer: credentials.issuerId });
        } catch {
          return reply.code(401).send("Unauthenticated");
        }
        const signedTransactionInfo = signedTransactions.get(`${params.environment}/${params.transactionId}`);
        if (signedTransactionInfo) return { signedTransactionInfo };
        return reply.code(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
      },
    );
  });

  function addPurchase(overrides?: JWSTransactionDecodedPayload) {
    const transaction = createTransaction(overrides);
    const key = `${transaction.environment}/${transaction.transactionId}`;
    const receipt = signer.signTransaction(transaction);
    signedTransactions.set(key, receipt);
    return {
      transaction,
      receipt,
      storeReference: transaction.transactionId,
      refund: () => signedTransactions.set(key, signer.signTransaction({ ...transaction, revocationDate: Date.now() })),
      remove: () => signedTransactions.delete(key),
    };
  }

  return { ...api, ...signer, credentials, addPurchase };
}

import { generateKeyPairSync, type KeyPairKeyObjectResult, randomInt, sign } from "node:crypto";

import { Environment, type JWSTransactionDecodedPayload, Type } from "@apple/app-store-server-library";
import jwt from "jsonwebtoken";
import { KJUR } from "jsrsasign";

import { APP_ID, PRODUCT_ID } from "./identifiers";

const APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1";
const CA_EXTENSION = { extname: "basicConstraints", critical: true, cA: true };

type Identity = KeyPairKeyObjectResult & { name: string };

export type AppleTransaction = JWSTransactionDecodedPayload & { transactionId: string };

export function createTransaction(overrides: JWSTransactionDecodedPayload = {}): AppleTransaction {
  const transactionId = String(randomInt(1e14, 2e14));
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: APP_ID,
    productId: PRODUCT_ID,
    type: Type.NON_CONSUMABLE,
    environment: Environment.PRODUCTION,
    signedDate: Date.now(),
    ...overrides,
  };
}

/** Generates a root, intermediate and leaf certificate with the extensions that Apple's verifier requires. */
export function createAppleSigner() {
  const root = createIdentity("Test Root", "P-384");
  const intermediate = createIdentity("Test Intermediate", "P-384");
  const leaf = createIdentity("Test Leaf", "P-256");
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [createMarkerExtension(APPLE_LEAF_OID)]),
    issueCertificate(intermediate, root, [CA_EXTENSION, createMarkerExtension(APPLE_INTERMEDIATE_OID)]),
    rootCertificate,
  ].map((certificate) => certificate.toString("base64"));

  return {
    rootCertificate,
    signTransaction: (transaction: AppleTransaction) =>
      jwt.sign(transaction, leaf.privateKey, { header: { alg: "ES256", x5c }, noTimestamp: true }),
  };
}

function createIdentity(name: string, namedCurve: string): Identity {
  return { name, ...generateKeyPairSync("ec", { namedCurve }) };
}

function createMarkerExtension(oid: string) {
  return { extname: oid, extn: { null: "" } };
}

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]): Buffer {
  const fields = {
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: subject.publicKey.export({ type: "spki", format: "pem" }).toString(),
    ext: extensions,
    sigalg: "SHA384withECDSA",
  };
  // Node signs, because jsrsasign's own ECDSA takes seconds under Jest.
  const unsignedBytes = Buffer.from(new KJUR.asn1.x509.TBSCertificate(fields).getEncodedHex(), "hex");
  const sighex = sign("sha384", unsignedBytes, issuer.privateKey).toString("hex");
  const certificate = new KJUR.asn1.x509.Certificate({ ...fields, sighex });
  return Buffer.from(certificate.getEncodedHex(), "hex");
}

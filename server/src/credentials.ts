import { createPrivateKey, X509Certificate } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import * as v from "valibot";

const applePrivateKeySchema = v.pipe(
  v.string(),
  v.check((pem) => createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === "prime256v1"),
);

const serviceAccountSchema = v.object({
  client_email: v.pipe(v.string(), v.nonEmpty()),
  private_key: v.pipe(
    v.string(),
    v.check((pem) => createPrivateKey(pem).asymmetricKeyType === "rsa"),
  ),
});

export function readApplePrivateKey(filePath: string): string {
  return v.parse(applePrivateKeySchema, readFileSync(filePath, "utf8"));
}

export function readServiceAccount(filePath: string): { email: string; key: string } {
  const account = v.parse(serviceAccountSchema, JSON.parse(readFileSync(filePath, "utf8")));
  return { email: account.client_email, key: account.private_key };
}

/** Returns the DER bytes of every .cer and .pem file in `directory`. */
export function readCertificates(directory: string): Buffer[] {
  const fileNames = readdirSync(directory).filter((fileName) => /\.(cer|pem)$/.test(fileName));
  if (fileNames.length === 0) throw new Error(`${directory} has no .cer or .pem file`);
  return fileNames.map((fileName) => new X509Certificate(readFileSync(path.join(directory, fileName))).raw);
}

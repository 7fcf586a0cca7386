import { generateKeyPairSync, type KeyPairKeyObjectResult } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createAppleSigner } from "./appleSigner";
import { APP_ID, PRODUCT_ID } from "./identifiers";

/** Returns every required setting except DATABASE_URL, with generated credential files in a temporary directory. */
export function createTestEnvironment() {
  const directory = mkdtempSync(path.join(tmpdir(), "leeward-credentials-"));
  const exportKey = ({ privateKey }: KeyPairKeyObjectResult) => privateKey.export({ type: "pkcs8", format: "pem" });

  function writeFile(fileName: string, content: string | Buffer) {
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, content);
    return filePath;
  }

  const appleKey = exportKey(generateKeyPairSync("ec", { namedCurve: "P-256" }));
  const serviceAccount = {
    client_email: "verifier@example.invalid",
    private_key: exportKey(generateKeyPairSync("rsa", { modulusLength: 2048 })),
  };
  writeFile("root.cer", createAppleSigner().rootCertificate);

  return {
    variables: {
      TRUSTED_PROXIES: "loopback, 10.0.0.0/8",
      PRODUCT_ID,
      PRICE: "14.99",
      CURRENCY: "EUR",
      APPLE_BUNDLE_ID: APP_ID,
      APPLE_APP_ID: "1234567890",
      APPLE_ISSUER_ID: "test-issuer",
      APPLE_KEY_ID: "TESTKEY123",
      APPLE_PRIVATE_KEY_PATH: writeFile("apple.p8", appleKey),
      APPLE_ROOT_CERTIFICATES_PATH: directory,
      GOOGLE_PACKAGE_NAME: APP_ID,
      GOOGLE_SERVICE_ACCOUNT_PATH: writeFile("google.json", JSON.stringify(serviceAccount)),
    },
    removeFiles: () => rmSync(directory, { recursive: true }),
  };
}

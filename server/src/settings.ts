import { isIP } from "node:net";

import * as v from "valibot";

import { priceResponseSchema } from "@/contract/purchase";

import { readApplePrivateKey, readCertificates, readServiceAccount } from "./credentials";

const numberSchema = v.pipe(v.string(), v.decimal(), v.toNumber());

/** A path whose output is the content that `read` parses from it. */
function createFileSchema<T>(read: (path: string) => T) {
  return v.pipe(
    v.string(),
    v.rawTransform<string, T>(({ dataset, addIssue, NEVER }) => {
      try {
        return read(dataset.value);
      } catch {
        addIssue();
        return NEVER;
      }
    }),
  );
}

// Each rule has its own message, because valibot's default quotes the value, which can be a secret.
const countSchema = v.message(v.pipe(numberSchema, v.safeInteger(), v.minValue(1)), "must be a positive integer");
const settingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL")),
    HOST: v.optional(v.string(), "127.0.0.1"),
    PORT: v.optional(
      v.message(v.pipe(numberSchema, v.integer(), v.minValue(0), v.maxValue(65_535)), "must be a port number"),
      "3000",
    ),
    TRUSTED_PROXIES: v.pipe(
      v.string(),
      v.transform((list) => list.split(",").map((proxy) => proxy.trim())),
      v.everyItem(isProxyRange, "must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal"),
    ),
    RATE_LIMIT_PER_MINUTE: v.optional(countSchema, "60"),
    PRODUCT_ID: v.string(),
    PRICE: v.message(v.pipe(numberSchema, priceResponseSchema.entries.price), "must be a positive decimal number"),
    CURRENCY: v.message(priceResponseSchema.entries.currency, "must be an ISO 4217 code"),
    APPLE_BUNDLE_ID: v.string(),
    APPLE_APP_ID: countSchema,
    APPLE_ISSUER_ID: v.string(),
    APPLE_KEY_ID: v.string(),
    APPLE_PRIVATE_KEY_PATH: v.message(createFileSchema(readApplePrivateKey), "must be a readable P-256 key in PEM"),
    APPLE_ROOT_CERTIFICATES_PATH: v.message(
      createFileSchema(readCertificates),
      "must be a readable directory with at least one .cer or .pem certificate",
    ),
    GOOGLE_PACKAGE_NAME: v.string(),
    GOOGLE_SERVICE_ACCOUNT_PATH: v.message(
      createFileSchema(readServiceAccount),
      "must be a readable service account key in JSON",
    ),
  },
  "is not set",
);

/** Parses `environment` and reads the credential files. The error names every setting that is missing or invalid. */
export function loadSettings(environment: NodeJS.ProcessEnv) {
  const nonBlankEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = v.safeParse(settingsSchema, Object.fromEntries(nonBlankEntries), { abortPipeEarly: true });
  if (!result.success) {
    const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(`Invalid settings: ${problems.join("; ")}`);
  }

  const {
    APPLE_PRIVATE_KEY_PATH: applePrivateKey,
    APPLE_ROOT_CERTIFICATES_PATH: appleRootCertificates,
    GOOGLE_SERVICE_ACCOUNT_PATH: googleServiceAccount,
    ...values
  } = result.output;
  return { ...values, applePrivateKey, appleRootCertificates, googleServiceAccount };
}

export type Settings = ReturnType<typeof loadSettings>;

function isProxyRange(range: string): boolean {
  return ["loopback", "linklocal", "uniquelocal"].includes(range) || isIP(range.replace(/\/\d+$/, "")) !== 0;
}

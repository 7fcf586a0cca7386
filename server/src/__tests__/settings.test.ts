import { loadSettings } from "../settings";
import { createTestEnvironment } from "./support/environment";

const environment = createTestEnvironment();
const variables = { ...environment.variables, DATABASE_URL: "postgres://db.example.invalid/leeward" };

afterAll(() => environment.removeFiles());

it("parses values and applies defaults", () => {
  expect(loadSettings(variables)).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 60,
    TRUSTED_PROXIES: ["loopback", "10.0.0.0/8"],
    PRICE: 14.99,
    APPLE_APP_ID: 1234567890,
  });
});

it("reads the credential files", () => {
  expect(loadSettings(variables)).toMatchObject({
    applePrivateKey: expect.stringContaining("PRIVATE KEY"),
    appleRootCertificates: [expect.any(Buffer)],
    googleServiceAccount: { email: "verifier@example.invalid", key: expect.stringContaining("PRIVATE KEY") },
  });
});

it.each(Object.keys(variables))("names %s when it is missing", (name) => {
  expect(() => loadSettings({ ...variables, [name]: undefined })).toThrow(`Invalid settings: ${name} is not set`);
});

it("names every blank setting in one error", () => {
  expect(() => loadSettings({ ...variables, PRICE: "", CURRENCY: " " })).toThrow(
    "PRICE is not set; CURRENCY is not set",
  );
});

it.each([
  ["PORT", "65536"],
  ["TRUSTED_PROXIES", "true"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["PRICE", "14,99"],
  ["PRICE", "0"],
  ["CURRENCY", "euro"],
  ["APPLE_APP_ID", "app.leeward.mobile"],
])("rejects %s=%s", (name, value) => {
  expect(() => loadSettings({ ...variables, [name]: value })).toThrow(`${name} must`);
});

it.each([
  ["APPLE_PRIVATE_KEY_PATH", "a missing file", `${__filename}.missing`],
  ["APPLE_PRIVATE_KEY_PATH", "a file that is not a P-256 key", variables.GOOGLE_SERVICE_ACCOUNT_PATH],
  ["APPLE_ROOT_CERTIFICATES_PATH", "a directory without certificates", __dirname],
  ["GOOGLE_SERVICE_ACCOUNT_PATH", "a file that is not JSON", variables.APPLE_PRIVATE_KEY_PATH],
])("rejects %s when it is %s", (name, _description, value) => {
  expect(() => loadSettings({ ...variables, [name]: value })).toThrow(`${name} must`);
});

it("does not quote an invalid value", () => {
  expect(() => loadSettings({ ...variables, DATABASE_URL: "user:secret@host" })).toThrow(
    new Error("Invalid settings: DATABASE_URL must be a postgres:// URL"),
  );
});

import { AppStoreServerAPIClient, Environment } from "@apple/app-store-server-library";
import fetch from "node-fetch";

import { STORE_TIMEOUT_MS } from "./store";

export const APPLE_API_URLS = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

/** Excludes Xcode and LocalTesting, for which the library's verifier skips the signature check. */
export type SignedEnvironment = keyof typeof APPLE_API_URLS;

export interface AppleCredentials {
  privateKey: string;
  keyId: string;
  issuerId: string;
  bundleId: string;
}

/** The library's client with a timeout and a base URL, neither of which it accepts as an option. */
export class AppleApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(credentials: AppleCredentials, environment: SignedEnvironment, baseUrl: string) {
    super(credentials.privateKey, credentials.keyId, credentials.issuerId, credentials.bundleId, environment);
    this.baseUrl = baseUrl;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    return fetch(`${this.baseUrl}${path}?${query}`, { method, body, headers, timeout: STORE_TIMEOUT_MS });
  }
}

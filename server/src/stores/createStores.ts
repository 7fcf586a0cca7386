import { auth } from "@googleapis/androidpublisher";

import type { StoreName } from "@/contract/purchase";

import type { Settings } from "../settings";
import { createAppleStore } from "./apple";
import { APPLE_API_URLS } from "./appleApiClient";
import { createGoogleStore, GOOGLE_API_SCOPE, GOOGLE_API_URL, GOOGLE_TRANSPORTER_OPTIONS } from "./google";
import type { Store } from "./store";

export function createStores(settings: Settings): Record<StoreName, Store> {
  return {
    apple: createAppleStore({
      credentials: {
        privateKey: settings.applePrivateKey,
        keyId: settings.APPLE_KEY_ID,
        issuerId: settings.APPLE_ISSUER_ID,
        bundleId: settings.APPLE_BUNDLE_ID,
      },
      appAppleId: settings.APPLE_APP_ID,
      productId: settings.PRODUCT_ID,
      rootCertificates: settings.appleRootCertificates,
      apiUrls: APPLE_API_URLS,
    }),
    google: createGoogleStore({
      // Explicit credentials: the library's default client probes for a cloud metadata server.
      authClient: new auth.JWT({
        ...settings.googleServiceAccount,
        scopes: GOOGLE_API_SCOPE,
        transporterOptions: GOOGLE_TRANSPORTER_OPTIONS,
      }),
      packageName: settings.GOOGLE_PACKAGE_NAME,
      productId: settings.PRODUCT_ID,
      apiUrl: GOOGLE_API_URL,
    }),
  };
}

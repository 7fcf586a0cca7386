import type { X509Certificate } from "node:crypto";

import { SignedDataVerifier } from "@apple/app-store-server-library";

import type { SignedEnvironment } from "./appleApiClient";

// OCSP checks can take 30 s, and they validate the chain at the current date, which rejects a receipt whose
// certificate has expired since it was signed. Every receipt is confirmed with Apple's API instead.
const ENABLE_ONLINE_CHECKS = false;

/**
 * The library's verifier with a cache of the chains that it has accepted, which the library keeps only with online
 * checks on. The chain is half the cost of a verification, and Apple signs with only a few. The signature of the
 * payload is checked on every call.
 */
export class AppleVerifier extends SignedDataVerifier {
  private readonly acceptedChains = new Set<string>();

  constructor(rootCertificates: Buffer[], environment: SignedEnvironment, bundleId: string, appAppleId: number) {
    super(rootCertificates, ENABLE_ONLINE_CHECKS, environment, bundleId, appAppleId);
  }

  protected override async verifyCertificateChain(
    trustedRoots: X509Certificate[],
    leaf: X509Certificate,
    intermediate: X509Certificate,
    signedDate: Date,
  ) {
    const chainKey = leaf.fingerprint256 + intermediate.fingerprint256;
    const chain = [leaf, intermediate, ...trustedRoots.filter((root) => root.subject === intermediate.issuer)];
    if (this.acceptedChains.has(chainKey) && chain.every((certificate) => isValidAt(certificate, signedDate))) {
      return leaf.publicKey;
    }
    const publicKey = await super.verifyCertificateChain(trustedRoots, leaf, intermediate, signedDate);
    this.acceptedChains.add(chainKey);
    return publicKey;
  }
}

function isValidAt({ validFrom, validTo }: X509Certificate, date: Date): boolean {
  return new Date(validFrom) <= date && date <= new Date(validTo);
}

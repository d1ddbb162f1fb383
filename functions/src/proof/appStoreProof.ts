import type { X509Certificate } from "node:crypto";

import { Environment, SignedDataVerifier } from "@apple/app-store-server-library";

import { APPLICATION_ID, PRODUCT_ID_BY_PLAN } from "../../../contract/subscription";

/** App Review and TestFlight send Sandbox transactions to the production function. */
const ACCEPTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
/** Online checks would send OCSP requests. Offline, the chain must be valid at `signedDate`. */
const ENABLE_ONLINE_CHECKS = false;
/** The verifier requires this argument, but a transaction has no such field to compare it with. */
const UNUSED_APP_APPLE_ID = 0;

/** Rejects unless `jws` is a transaction of this app whose chain ends in `rootCertificates`. */
export async function verifyAppStoreProof(
  jws: string,
  rootCertificates: X509Certificate[],
): Promise<boolean> {
  const roots = rootCertificates.map((certificate) => certificate.raw);
  const verifiers = ACCEPTED_ENVIRONMENTS.map(
    (environment) =>
      new SignedDataVerifier(
        roots,
        ENABLE_ONLINE_CHECKS,
        environment,
        APPLICATION_ID,
        UNUSED_APP_APPLE_ID,
      ),
  );
  const transaction = await Promise.any(
    verifiers.map((verifier) => verifier.verifyAndDecodeTransaction(jws)),
  );
  const { productId = "", expiresDate = 0, revocationDate } = transaction;
  return (
    Object.values(PRODUCT_ID_BY_PLAN).includes(productId) &&
    expiresDate > Date.now() &&
    revocationDate === undefined
  );
}

import { verifyAppStoreProof } from "./appStoreProof";
import { verifyPlayProof } from "./playProof";
import type { StoreKeys } from "./storeKeys";
import { purchaseProofSchema } from "../../../contract/subscription";

/** Resolves to true if `proofJson` is a store-signed purchase of Pro. Never rejects. */
export type ProofVerifier = (proofJson: string) => Promise<boolean>;

export function createProofVerifier({
  playLicenseKey,
  appleRootCertificates,
}: StoreKeys): ProofVerifier {
  return async (proofJson) => {
    try {
      const proof = purchaseProofSchema.parse(JSON.parse(proofJson));
      if (proof.store === "appStore") {
        return await verifyAppStoreProof(proof.jws, appleRootCertificates);
      }
      return (
        playLicenseKey !== null && verifyPlayProof(proof.data, proof.signature, playLicenseKey)
      );
    } catch {
      // A malformed or untrusted proof costs the scan its priority and nothing else.
      return false;
    }
  };
}

import { generateKeyPairSync, sign } from "node:crypto";

import { APPLICATION_ID, PRODUCT_ID_BY_PLAN } from "../../../contract/subscription";

/** Generates a licence key, and signs purchases with it in Google Play's format. */
export function createPlaySigner() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  return {
    licenseKey: publicKey.export({ type: "spki", format: "der" }).toString("base64"),
    createProof(overrides = {}) {
      const data = JSON.stringify({
        packageName: APPLICATION_ID,
        productId: PRODUCT_ID_BY_PLAN.monthly,
        purchaseState: 0,
        purchaseTime: Date.now(),
        purchaseToken: "token",
        ...overrides,
      });
      const signature = sign("RSA-SHA1", Buffer.from(data), privateKey).toString("base64");
      return { store: "play", data, signature };
    },
  };
}

import { generateKeyPairSync, randomUUID, sign } from "node:crypto";

import {
  APPLICATION_ID,
  type Plan,
  PRODUCT_ID_BY_PLAN,
  type PurchaseProof,
} from "@/contract/subscription";

export type PurchaseSigner = ReturnType<typeof createPurchaseSigner>;

/** Signs purchases as Google Play does, with a key that exists only for this run. */
export function createPurchaseSigner() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

  function signPurchase(plan: Plan): PurchaseProof {
    const data = JSON.stringify({
      packageName: APPLICATION_ID,
      productId: PRODUCT_ID_BY_PLAN[plan],
      purchaseState: 0,
      purchaseTime: Date.now(),
      purchaseToken: randomUUID(),
    });
    return {
      store: "play",
      data,
      signature: sign("sha1", Buffer.from(data), privateKey).toString("base64"),
    };
  }

  return {
    licenseKey: publicKey.export({ type: "spki", format: "der" }).toString("base64"),
    signPurchase,
  };
}

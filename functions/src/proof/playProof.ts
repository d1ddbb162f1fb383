import { type KeyObject, verify } from "node:crypto";

import { z } from "zod";

import { APPLICATION_ID, PRODUCT_ID_BY_PLAN } from "../../../contract/subscription";

const PURCHASED_STATE = 0;

const proPurchaseSchema = z.object({
  packageName: z.literal(APPLICATION_ID),
  productId: z.enum(PRODUCT_ID_BY_PLAN),
  purchaseState: z.literal(PURCHASED_STATE),
});

/** Play's purchase JSON has no expiry, so this proves only that Pro was once bought. */
export function verifyPlayProof(data: string, signature: string, licenseKey: KeyObject): boolean {
  const isSigned = verify(
    "RSA-SHA1",
    Buffer.from(data),
    licenseKey,
    Buffer.from(signature, "base64"),
  );
  return isSigned && proPurchaseSchema.safeParse(JSON.parse(data)).success;
}

import { X509Certificate } from "node:crypto";

import { decodeProtectedHeader, jwtVerify } from "jose";
import { z } from "zod";

import { isAppStoreChain } from "./appStoreChain";
import { APPLICATION_ID, PRODUCT_ID_BY_PLAN } from "../../../contract/subscription";

const certificateSchema = z
  .string()
  .transform((base64) => new X509Certificate(Buffer.from(base64, "base64")));

/** The third certificate is the token's own root, which is never trusted. */
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()]);

const proTransactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.enum(PRODUCT_ID_BY_PLAN),
  /** App Review and TestFlight send Sandbox transactions to the production function. */
  environment: z.enum(["Production", "Sandbox"]),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

/** Rejects if `jws` is malformed, has a wrong signature or is not a purchase of Pro in this app. */
export async function verifyAppStoreProof(
  jws: string,
  rootCertificates: X509Certificate[],
): Promise<boolean> {
  const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const { payload } = await jwtVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
  const { signedDate, expiresDate, revocationDate } = proTransactionSchema.parse(payload);

  const isTrusted = rootCertificates.some((root) =>
    isAppStoreChain({ leaf, intermediate, root }, new Date(signedDate)),
  );
  return isTrusted && expiresDate > Date.now() && revocationDate === undefined;
}

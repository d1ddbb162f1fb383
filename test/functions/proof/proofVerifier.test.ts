import * as logger from "firebase-functions/logger";

import { PRODUCT_ID_BY_PLAN } from "@/contract/subscription";
import { createProofVerifier } from "@/functions/src/proof/proofVerifier";
import { readStoreKeys } from "@/functions/src/proof/storeKeys";

import { createAppStoreSigner, encodeSegment, INTERMEDIATE_MARKER } from "./appStoreSigner";
import { createPlaySigner } from "./playSigner";

jest.mock("firebase-functions/logger");

const play = createPlaySigner();
const appStore = createAppStoreSigner();
const ENVIRONMENT = {
  PLAY_LICENSE_KEY: play.licenseKey,
  APPLE_ROOT_CERTIFICATES: appStore.rootCertificate,
};

function verifyProof(proof, environment = ENVIRONMENT) {
  return createProofVerifier(readStoreKeys(environment))(JSON.stringify(proof));
}

describe("a Play proof", () => {
  test.each(Object.values(PRODUCT_ID_BY_PLAN))("is accepted for %s", async (productId) => {
    expect(await verifyProof(play.createProof({ productId }))).toBe(true);
  });

  test.each([
    ["another product", { productId: "app.plumslip.stickers" }],
    ["another app", { packageName: "app.other" }],
    ["a pending purchase", { purchaseState: 4 }],
  ])("is rejected for %s", async (_name, purchase) => {
    expect(await verifyProof(play.createProof(purchase))).toBe(false);
  });

  test("is rejected when another key signed it", async () => {
    expect(await verifyProof(createPlaySigner().createProof())).toBe(false);
  });

  test("is rejected when its data changed after signing", async () => {
    const { signature } = play.createProof({ productId: "app.plumslip.stickers" });
    expect(await verifyProof({ ...play.createProof(), signature })).toBe(false);
  });

  test("is rejected when no key is configured", async () => {
    expect(await verifyProof(play.createProof(), {})).toBe(false);
  });
});

describe("an App Store proof", () => {
  test.each(["Production", "Sandbox"])("is accepted from %s", async (environment) => {
    expect(await verifyProof(appStore.createProof({ environment }))).toBe(true);
  });

  test("is accepted under any of several configured roots", async () => {
    const roots = `${createAppStoreSigner().rootCertificate}, ${appStore.rootCertificate}`;
    expect(await verifyProof(appStore.createProof(), { APPLE_ROOT_CERTIFICATES: roots })).toBe(
      true,
    );
  });

  test.each([
    ["another product", { productId: "app.plumslip.stickers" }],
    ["another app", { bundleId: "app.other" }],
    ["an expired subscription", { expiresDate: Date.now() - 1 }],
    ["a transaction without an expiry", { expiresDate: undefined }],
    ["a revoked subscription", { revocationDate: Date.now() }],
    ["the Xcode environment", { environment: "Xcode" }],
  ])("is rejected for %s", async (_name, transaction) => {
    expect(await verifyProof(appStore.createProof(transaction))).toBe(false);
  });

  test("is rejected when its chain ends in an untrusted root", async () => {
    expect(await verifyProof(createAppStoreSigner().createProof())).toBe(false);
  });

  test.each([
    ["an expired leaf", { leafOverrides: { notAfter: "210101000000Z" } }],
    ["a leaf issued for another purpose", { leafOverrides: { extensions: [INTERMEDIATE_MARKER] } }],
    [
      "an intermediate that is not a CA",
      { intermediateOverrides: { extensions: [INTERMEDIATE_MARKER] } },
    ],
  ])("is rejected when a trusted chain has %s", async (_name, chainOverrides) => {
    const signer = createAppStoreSigner(chainOverrides);
    const environment = { APPLE_ROOT_CERTIFICATES: signer.rootCertificate };
    expect(await verifyProof(signer.createProof(), environment)).toBe(false);
  });

  test("is rejected when its payload changed after signing", async () => {
    const [header, , signature] = appStore.createProof({ expiresDate: 1 }).jws.split(".");
    const [, payload] = appStore.createProof().jws.split(".");
    const jws = `${header}.${payload}.${signature}`;
    expect(await verifyProof({ store: "appStore", jws })).toBe(false);
  });

  test("is rejected when it is unsigned", async () => {
    const [header, payload] = appStore.createProof().jws.split(".");
    const { x5c } = JSON.parse(Buffer.from(header, "base64url").toString());
    const jws = `${encodeSegment({ alg: "none", x5c })}.${payload}.`;
    expect(await verifyProof({ store: "appStore", jws })).toBe(false);
  });

  test("is rejected when no root is configured", async () => {
    expect(await verifyProof(appStore.createProof(), {})).toBe(false);
  });
});

test.each(["", "{", "null", '{"store":"other"}', '{"store":"appStore","jws":"a.b.c"}'])(
  "the malformed proof %j is rejected",
  async (proofJson) => {
    expect(await createProofVerifier(readStoreKeys(ENVIRONMENT))(proofJson)).toBe(false);
  },
);

describe("a malformed key", () => {
  const environment = { ...ENVIRONMENT, PLAY_LICENSE_KEY: "not a key" };

  test("is logged by the name of its variable", () => {
    readStoreKeys(environment);
    expect(logger.error).toHaveBeenCalledWith(expect.stringContaining("PLAY_LICENSE_KEY"));
  });

  test("does not affect the other store", async () => {
    expect(await verifyProof(appStore.createProof(), environment)).toBe(true);
  });
});

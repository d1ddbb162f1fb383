import { generateKeyPairSync, sign } from "node:crypto";

import { KJUR } from "jsrsasign";

import { APPLICATION_ID, PRODUCT_ID_BY_PLAN } from "@/contract/subscription";

const CA_EXTENSION = { extname: "basicConstraints", cA: true };
export const INTERMEDIATE_MARKER = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const LEAF_MARKER = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };
const DAY_MS = 24 * 60 * 60 * 1000;

/** The certificate is self-signed when `issuer` is null. */
function createCertificate({ name, issuer, extensions, notAfter = "20991231000000Z" }) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
  const signer = issuer ?? { name, privateKey };
  const fields = {
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: "200101000000Z",
    notafter: notAfter,
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: "SHA256withECDSA",
  };
  // Node signs far faster than jsrsasign's ECDSA in JavaScript.
  const unsignedHex = new KJUR.asn1.x509.TBSCertificate(fields).getEncodedHex();
  const sighex = sign("sha256", Buffer.from(unsignedHex, "hex"), signer.privateKey).toString("hex");
  const certificate = new KJUR.asn1.x509.Certificate({ ...fields, sighex });
  const base64 = Buffer.from(certificate.getEncodedHex(), "hex").toString("base64");
  return { name, privateKey, base64 };
}

export function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

/** Generates a certificate chain shaped like Apple's, and signs transactions with its leaf. */
export function createAppStoreSigner({ intermediateOverrides = {}, leafOverrides = {} } = {}) {
  const root = createCertificate({ name: "Root", issuer: null, extensions: [CA_EXTENSION] });
  const intermediate = createCertificate({
    name: "Intermediate",
    issuer: root,
    extensions: [CA_EXTENSION, INTERMEDIATE_MARKER],
    ...intermediateOverrides,
  });
  const leaf = createCertificate({
    name: "Leaf",
    issuer: intermediate,
    extensions: [LEAF_MARKER],
    ...leafOverrides,
  });
  const header = { alg: "ES256", x5c: [leaf.base64, intermediate.base64, root.base64] };

  return {
    rootCertificate: root.base64,
    createProof(overrides = {}) {
      const transaction = {
        bundleId: APPLICATION_ID,
        productId: PRODUCT_ID_BY_PLAN.monthly,
        environment: "Production",
        signedDate: Date.now(),
        expiresDate: Date.now() + DAY_MS,
        ...overrides,
      };
      const signedText = `${encodeSegment(header)}.${encodeSegment(transaction)}`;
      const key = { key: leaf.privateKey, dsaEncoding: "ieee-p1363" };
      const signature = sign("sha256", Buffer.from(signedText), key).toString("base64url");
      return { store: "appStore", jws: `${signedText}.${signature}` };
    },
  };
}

import type { X509Certificate } from "node:crypto";

import { AsnConvert } from "@peculiar/asn1-schema";
import { Certificate } from "@peculiar/asn1-x509";

// Apple's root also signs certificates for other purposes. These extensions mark the App Store's.
const LEAF_EXTENSION_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_EXTENSION_OID = "1.2.840.113635.100.6.2.1";

interface CertificateChain {
  leaf: X509Certificate;
  intermediate: X509Certificate;
  root: X509Certificate;
}

/** Checks the chain offline, as of `signedAt`. Revocation is not checked, as that needs a request. */
export function isAppStoreChain(
  { leaf, intermediate, root }: CertificateChain,
  signedAt: Date,
): boolean {
  return (
    isIssuedBy(leaf, intermediate) &&
    isIssuedBy(intermediate, root) &&
    hasExtension(leaf, LEAF_EXTENSION_OID) &&
    hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID) &&
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt))
  );
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions.some(({ extnID }) => extnID === oid);
}

function isValidAt({ validFrom, validTo }: X509Certificate, date: Date): boolean {
  return new Date(validFrom) <= date && date <= new Date(validTo);
}

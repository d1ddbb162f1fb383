import { createPublicKey, type KeyObject, X509Certificate } from "node:crypto";

import * as logger from "firebase-functions/logger";

/** Public keys from the deployment's configuration. A store without a key verifies no proof. */
export interface StoreKeys {
  playLicenseKey: KeyObject | null;
  appleRootCertificates: X509Certificate[];
}

function parsePublicKey(base64: string): KeyObject {
  return createPublicKey({ key: Buffer.from(base64, "base64"), format: "der", type: "spki" });
}

function parseCertificates(base64List: string): X509Certificate[] {
  return base64List.split(",").map((base64) => new X509Certificate(Buffer.from(base64, "base64")));
}

/** A malformed key is logged and skipped: it should cost priority, and not stop all scans. */
function readKey<Key>(
  environment: NodeJS.Dict<string>,
  name: string,
  parseKey: (text: string) => Key,
): Key | null {
  const text = environment[name];
  if (!text) return null;
  try {
    return parseKey(text);
  } catch {
    logger.error(`${name} is not valid base64 DER, so its store's proofs get no priority.`);
    return null;
  }
}

export function readStoreKeys(environment: NodeJS.Dict<string>): StoreKeys {
  return {
    playLicenseKey: readKey(environment, "PLAY_LICENSE_KEY", parsePublicKey),
    appleRootCertificates: readKey(environment, "APPLE_ROOT_CERTIFICATES", parseCertificates) ?? [],
  };
}

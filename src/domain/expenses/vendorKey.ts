import { createSearchKey } from "@/src/domain/text";

// Unicode normalisation is a native call on Android, too slow to repeat for every expense.
const keysByVendor = new Map<string, string>();

/** A cached `createSearchKey`. */
export function getVendorKey(vendor: string): string {
  let key = keysByVendor.get(vendor);
  if (key === undefined) {
    key = createSearchKey(vendor);
    keysByVendor.set(vendor, key);
  }
  return key;
}

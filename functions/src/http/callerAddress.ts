import ipaddr from "ipaddr.js";

/** One IPv6 subscriber holds a whole /64, which is the first four 16-bit groups. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the key that groups one caller's requests. Google's front end appends the real address to
 * `X-Forwarded-For`; all earlier entries are supplied by the caller.
 */
export function getCallerAddress(forwardedFor = ""): string {
  const lastEntry = forwardedFor.slice(forwardedFor.lastIndexOf(",") + 1).trim();
  if (!ipaddr.isValid(lastEntry)) return "unknown";
  const address = ipaddr.process(lastEntry);
  return address instanceof ipaddr.IPv6
    ? address.toNormalizedString().split(":", IPV6_PREFIX_GROUP_COUNT).join(":")
    : address.toString();
}

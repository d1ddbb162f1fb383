import { getCallerAddress } from "@/functions/src/http/callerAddress";

test.each([
  ["one IPv4 address", "192.0.2.7", "192.0.2.7"],
  ["entries that the caller supplied", "198.51.100.1, 198.51.100.2, 192.0.2.7", "192.0.2.7"],
  ["an IPv4-mapped address", "::ffff:192.0.2.7", "192.0.2.7"],
  ["an IPv6 address", "2001:db8:0:5:aaaa::1", "2001:db8:0:5"],
  ["another IPv6 address in the same /64", "2001:DB8:0000:5::2", "2001:db8:0:5"],
  ["text that is not an address", "phone", "unknown"],
  ["no header", undefined, "unknown"],
])("derives the caller from %s", (_name, forwardedFor, expected) => {
  expect(getCallerAddress(forwardedFor)).toBe(expected);
});

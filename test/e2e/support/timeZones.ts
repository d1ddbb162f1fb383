/** Zones on both sides of UTC, where a day that is parsed as an instant would shift. */
export const TIME_ZONES = ["America/Los_Angeles", "America/Sao_Paulo", "Pacific/Auckland"];

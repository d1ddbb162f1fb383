import { z } from "zod";

export const DEV_OPTIONS_KEY = "plumslip-dev-options";

/** How the stand-ins behave. The dev panel and the browser tests set these. */
export const devOptionsSchema = z.object({
  subscription: z.enum(["none", "monthly", "yearly"]).default("none"),
  storeOutcome: z
    .enum(["purchased", "cancelled", "pending", "failed", "unreachable"])
    .default("purchased"),
  deviceSecurity: z.enum(["biometrics", "passcode", "none"]).default("biometrics"),
  biometricOutcome: z.enum(["success", "failure"]).default("success"),
});
export type DevOptions = z.infer<typeof devOptionsSchema>;

export type DeviceSecurity = "biometrics" | "passcode" | "none";

export interface Biometrics {
  getDeviceSecurity(): Promise<DeviceSecurity>;
  /** Shows the system prompt, with the passcode as fallback. Returns whether it succeeded. */
  authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
}

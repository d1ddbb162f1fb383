import type { ComponentType } from "react";

export interface AdSlotProps {
  /** Opens the Paywall. */
  onUpgrade: () => void;
}

export type AdSlot = ComponentType<AdSlotProps>;

import type { ComponentType } from "react";

export type AdSlot = ComponentType<{ onUpgrade: () => void }>;

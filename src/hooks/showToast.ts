import { toast } from "sonner-native";

import { announceToVoiceOver } from "./useAnnouncement";

/** A toast covers the top of the screen, so a success message has the shortest duration. */
const DURATION_MS_BY_TYPE = { success: 1800, info: 4000, warning: 8000, error: 4000 };

type ToastType = keyof typeof DURATION_MS_BY_TYPE;

export function showToast(type: ToastType, message: string): void {
  toast[type](message, { duration: DURATION_MS_BY_TYPE[type] });
  announceToVoiceOver(message);
}

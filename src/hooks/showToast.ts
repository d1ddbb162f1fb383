import { toast } from "sonner-native";

import { announceToVoiceOver } from "./useAnnouncement";

type ToastType = "success" | "info" | "warning" | "error";

export function showToast(type: ToastType, message: string, options?: { duration: number }): void {
  toast[type](message, options);
  announceToVoiceOver(message);
}

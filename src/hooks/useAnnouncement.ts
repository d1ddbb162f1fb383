import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** iOS has no live regions, so VoiceOver needs this where `aria-live` serves TalkBack. */
export function announceToVoiceOver(text: string): void {
  if (Platform.OS !== "ios") return;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces `text` to VoiceOver when the caller mounts and whenever `text` changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) announceToVoiceOver(text);
  }, [text]);
}

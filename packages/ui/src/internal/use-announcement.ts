import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` on phones, where the alert role alone does not trigger an announcement. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

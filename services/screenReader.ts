import { AccessibilityInfo, type HostInstance } from "react-native";

export interface ScreenReader {
  announceText(text: string): void;
  moveFocus(element: HostInstance): void;
}

export const screenReader: ScreenReader = {
  // Queued, so that a focus change on iOS does not cut the announcement off.
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
};

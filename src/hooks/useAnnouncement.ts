import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say each new text. Unlike a browser, a phone is silent on alerts and dialogs. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

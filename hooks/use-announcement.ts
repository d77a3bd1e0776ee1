import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read text that appears away from its focus. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

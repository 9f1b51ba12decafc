import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a change that the person did not touch. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

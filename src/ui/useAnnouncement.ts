import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen reader users whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== undefined && message !== previousMessage.current)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
}

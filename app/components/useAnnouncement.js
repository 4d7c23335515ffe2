import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say `text` when it appears or changes, unless its screen is covered.
 * Only a browser follows `aria-live` on a text, so give the element that too.
 */
export default function useAnnouncement(text) {
  const screen = useNavigation();
  useEffect(() => {
    if (text && screen.isFocused()) AccessibilityInfo.announceForAccessibility(text);
  }, [text, screen]);
}

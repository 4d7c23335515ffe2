import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say `text` when it appears or changes, unless its screen is covered.
 * Only a browser follows `aria-live` on a text, so give the element that too.
 */
export default function useAnnouncement(text) {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (text && screen?.isFocused() !== false) AccessibilityInfo.announceForAccessibility(text);
  }, [text, screen]);
}

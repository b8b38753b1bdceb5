import {useEffect, useRef} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/**
 * Tells VoiceOver and TalkBack each time that `text` changes, or with `atOnce` also when it first
 * shows. A browser's screen reader needs `aria-live` on the Text as well.
 */
export const useAnnouncement = (text: string | undefined, {atOnce = false} = {}): void => {
  const announced = useRef(atOnce ? undefined : text);
  useEffect(() => {
    // Queued, or VoiceOver drops it for the name of the button that was just pressed.
    if (Platform.OS !== 'web' && text && text !== announced.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
    }
    announced.current = text;
  }, [text]);
};

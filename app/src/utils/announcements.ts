import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver say a text whenever it changes. iOS has no live regions; elsewhere `aria-live` does this. */
export function useAnnouncement(text: string | undefined): void {
    useEffect(() => {
        if (text !== undefined && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}

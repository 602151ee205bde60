import {Platform, StyleSheet, useWindowDimensions} from 'react-native';

/** Every character of a code is as wide as the next, so any six fit where one set does. */
export const {codeFont} = StyleSheet.create({
    codeFont: {fontFamily: Platform.select({ios: 'Menlo', android: 'monospace', default: 'Menlo, monospace'})},
});

/** Staff read these words, not the phone's owner, and a keypad that has grown off the screen helps nobody. */
export const staffText = {maxFontSizeMultiplier: 1.15} as const;

/** A phone on which the ticket and the keypad fit together only when drawn tight. */
export function useIsSmallPhone(): boolean {
    const {width, height} = useWindowDimensions();
    return height < 720 || width < 360;
}

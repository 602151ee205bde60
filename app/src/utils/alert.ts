import {Alert} from 'react-native';

import type {ShowAlert} from '../definitions/alert';

/** Android shows three choices at most. */
export const showAlert: ShowAlert = (title, message, choices) =>
    new Promise(resolve => {
        const buttons = choices.map(({label, style}, index) => ({text: label, style, onPress: () => resolve(index)}));
        Alert.alert(title, message, buttons, {cancelable: true, onDismiss: () => resolve(undefined)});
    });

import {onNewPhone} from '../phone';

/** `paths` are the files that the diner picks next. With none, they cancel. `options` are the last ones given. */
export const picker = {};
onNewPhone(() => Object.assign(picker, {paths: [], errorCode: undefined, options: undefined}));

const mockPicker = picker;

jest.mock('react-native-image-picker', () => {
    const {statSync} = require('node:fs');
    const {basename} = require('node:path');
    const {pathToFileURL} = require('node:url');
    async function pick(options) {
        mockPicker.options = options;
        if (mockPicker.errorCode) {
            return {errorCode: mockPicker.errorCode};
        }
        const assets = mockPicker.paths.splice(0).map(path => ({
            uri: pathToFileURL(path).href,
            fileName: basename(path),
            fileSize: statSync(path).size,
            type: 'image/jpeg',
        }));
        return assets.length > 0 ? {assets} : {didCancel: true};
    }
    return {launchImageLibrary: pick, launchCamera: pick};
});

jest.mock('expo-image', () => ({
    Image: Object.assign(props => require('react').createElement('ExpoImage', props), {
        clearMemoryCache: async () => true,
        clearDiskCache: async () => true,
    }),
}));

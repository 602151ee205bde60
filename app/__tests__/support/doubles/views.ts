import 'react-native-gesture-handler/jestSetup';

// The navigation mock calls a deprecated alias, which warns in every file.
jest.mock('remx', () => ({...jest.requireActual('remx'), connect: () => jest.requireActual('remx').observer}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
    const {useState} = require('react');
    const mock = require('react-native-reanimated/mock');
    // The library's mock makes a new value at each render, which would run effects again and again.
    const useSharedValue = initial => useState(() => mock.useSharedValue(initial))[0];
    return {...mock, useSharedValue, useReducedMotion: () => false};
});
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('@react-native-masked-view/masked-view', () => 'MaskedView');
jest.mock('@react-native-community/datetimepicker', () => ({__esModule: true, default: 'DateTimePicker'}));

// Nothing is laid out under Jest, so FlashList is told of a screen that holds 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = height => () => ({x: 0, y: 0, width: 390, height});
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(2000),
        measureFirstChildLayout: box(2000),
        measureItemLayout: box(100),
    };
});

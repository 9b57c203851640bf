// Jest resolves files for iOS, so a test that plays an Android phone must name Android's picker itself.
jest.mock('@react-native-picker/picker/dist/commonjs/PickerAndroid', () => jest.requireActual('@react-native-picker/picker/dist/commonjs/PickerAndroid.android'));

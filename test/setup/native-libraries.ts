jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// Nothing is laid out under Jest. FlashList's own setup file gives sizes too, but names a component that it no longer exports.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// moti reads React Native's deprecated SafeAreaView at import, which would warn in every test file.
const { warn } = console;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('SafeAreaView has been deprecated')) warn(...args);
};

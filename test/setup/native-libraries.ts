jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// moti reads React Native's deprecated SafeAreaView at import, which would warn in every test file.
const { warn } = console;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('SafeAreaView has been deprecated')) warn(...args);
};

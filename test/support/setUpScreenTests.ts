import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// react-native-gifted-charts leaves timeouts pending after unmount. One that fires after the
// environment is torn down crashes Jest.
const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

afterAll(() => {
  setTimeoutSpy.mock.results.forEach(result => clearTimeout(result.value));
});

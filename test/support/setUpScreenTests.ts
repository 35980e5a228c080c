import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// react-native-gifted-charts leaves timeouts pending after unmount. One that fires after the
// environment is torn down crashes Jest. Testing Library would mistake a jest.spyOn for fake timers.
const timeoutIds = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (...callArguments) => {
    const timeoutId = Reflect.apply(...callArguments);
    timeoutIds.push(timeoutId);
    return timeoutId;
  },
});

afterAll(() => {
  timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
});

// Responses from the emulators update the app at any time, so not every update can be inside act().
// Testing Library still enables the flag during its own render and fireEvent calls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

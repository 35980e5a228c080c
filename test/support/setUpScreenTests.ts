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

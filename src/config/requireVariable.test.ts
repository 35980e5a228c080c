import { requireVariable } from './requireVariable';

test('requireVariable returns a value that is set', () => {
  expect(requireVariable('FIREBASE_API_KEY', 'key')).toBe('key');
});

test.each([undefined, ''])('requireVariable names the variable when its value is %p', value => {
  expect(() => requireVariable('FIREBASE_API_KEY', value)).toThrow('FIREBASE_API_KEY is not set');
});

import { findInvalidFields, normalizeEmail } from './credentials';

test.each([' Mei@Example.com ', 'ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mei@example。com'])(
  'normalizeEmail converts "%s" to the plain address',
  input => {
    expect(normalizeEmail(input)).toBe('mei@example.com');
  },
);

test.each([
  '',
  'mei',
  'mei@example',
  'mei lin@example.com',
  'mei@@example.com',
  'mei@example..com',
])('the address "%s" is invalid', email => {
  expect(findInvalidFields('reset', { email, password: '' })).toEqual(['email']);
});

test('a short password is invalid for registration but valid for sign-in', () => {
  const credentials = { email: 'mei@example.com', password: 'abcdef' };

  expect(findInvalidFields('register', credentials)).toEqual(['password']);
  expect(findInvalidFields('signIn', credentials)).toEqual([]);
});

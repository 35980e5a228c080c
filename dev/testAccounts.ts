export const TEST_PASSWORD = 'jiazi-test-1';

/** The logins that dev/seed.ts creates in the Auth emulator. */
export const TEST_ACCOUNTS = {
  newUser: { email: 'new@jiazi.test', password: TEST_PASSWORD },
  lowBalance: { email: 'mei@jiazi.test', password: TEST_PASSWORD },
  member: { email: 'member@jiazi.test', password: TEST_PASSWORD },
};

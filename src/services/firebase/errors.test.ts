import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { toBackendError } from './errors';

test.each(['auth/invalid-credential', 'auth/wrong-password', 'auth/user-not-found'])(
  '%s does not reveal which credential was wrong',
  code => {
    expect(toBackendError(new FirebaseError(code, '')).reason).toBe('invalid_credentials');
  },
);

test("a callable's refusal keeps its reason and is not transient", () => {
  const error = toBackendError(
    new FunctionsError('failed-precondition', '', { reason: 'daily_limit' }),
  );

  expect(error).toMatchObject({ reason: 'daily_limit', isTransient: false });
});

test.each([new FunctionsError('internal'), new FunctionsError('unauthenticated'), new TypeError()])(
  '%s is transient',
  error => {
    expect(toBackendError(error).isTransient).toBe(true);
  },
);

import type { CallableName, CallableRequest, CallableResponse } from '../src/features/account';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig';

const SIGN_IN_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;

export function getCallableUrl(name: CallableName): string {
  return `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/${name}`;
}

/** Rejects with an Error that has the response's error fields: status, message and details. */
async function postJson<Body>(
  url: string,
  requestBody: object,
  idToken: string | null,
): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken ? { Authorization: `Bearer ${idToken}` } : {}),
    },
    body: JSON.stringify(requestBody),
  });
  const body = await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(body.error.message), body.error);
  }
  return body;
}

export async function fetchIdToken({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<string> {
  const request = { email, password, returnSecureToken: true };
  return (await postJson<{ idToken: string }>(SIGN_IN_URL, request, null)).idToken;
}

/** Calls an emulated function over HTTP, so that one process can act as many users. */
export async function callEmulatedFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  idToken: string | null,
): Promise<CallableResponse<Name>> {
  type Body = { result: CallableResponse<Name> };
  return (await postJson<Body>(getCallableUrl(name), { data: request }, idToken)).result;
}

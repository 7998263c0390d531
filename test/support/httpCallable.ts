import { FUNCTIONS_URL, HOST, PORTS } from '@dev/settings';

const SIGN_IN_URL = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

export async function fetchIdToken(userId) {
  return (await postJson(SIGN_IN_URL, { token: JSON.stringify({ uid: userId }), returnSecureToken: true }))
    .idToken;
}

/** Calls a function on the Functions emulator. Resolves to the protocol's `{ result }` or `{ error }`. */
export function callOverHttp(name, data, idToken) {
  return postJson(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    idToken ? { Authorization: `Bearer ${idToken}` } : {},
  );
}

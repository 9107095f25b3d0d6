/** Requests a sign-in code for `email` and resolves to the code that the SMTP server received. */
export async function requestCode(server, email) {
  const { status } = await server.request("POST", "/auth/code", { body: { email } });
  if (status !== 200) throw new Error(`POST /auth/code answered ${status}.`);
  return server.smtp.readLatestCode(email.trim());
}

export function verifyCode(server, email, code) {
  return server.request("POST", "/auth/verify", { body: { email, code } });
}

/** Signs in through the API and the SMTP server. Resolves to `{ token, user }`. */
export async function signInByMail(server, email) {
  return (await verifyCode(server, email, await requestCode(server, email))).body;
}

/** Returns the six-digit code that is `offset` above `code`. */
export function buildWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, "0");
}

export function followTeam(server, token, targetId) {
  return server.request("PUT", "/follows", { token, body: { targetType: "team", targetId } });
}

export function unfollowTeam(server, token, targetId) {
  return server.request("DELETE", "/follows", { token, body: { targetType: "team", targetId } });
}

export async function listFollowedIds(server, token) {
  const { follows } = await server.getJson("/follows", { token });
  return follows.map((follow) => follow.targetId);
}

/** Returns the backup code in the latest mail to `email`. */
export function readBackupCode(server, email) {
  return server.smtp
    .listMails(email)
    .at(-1)
    .text.match(/[A-Z]{4}(-[A-Z]{4}){3}/)[0];
}

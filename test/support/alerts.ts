import { sql } from "kysely";

import { ALERT_KINDS } from "@chalkline/core/accounts/alertKinds";

/** The snapshot fields of a game with every detail that a pin shows. */
export const FIFTH_INNING = {
  homeRuns: 2,
  awayRuns: 1,
  inning: 5,
  half: "top",
  balls: 1,
  strikes: 2,
  outs: 2,
  bases: [false, true, false],
};

/** Creates a signed-in user with a registered device, `follows`, and the toggles of `kinds` on. */
export async function createFollower(server, email, { follows, kinds = ALERT_KINDS }) {
  const { token, user } = await server.createSession(email);
  for (const body of follows) await server.request("PUT", "/follows", { token, body });
  for (const kind of kinds) {
    await server.request("PATCH", "/me/alerts", { token, body: { kind, enabled: true } });
  }
  await server.request("POST", "/me/push", { token, body: { token: "device", platform: "ios" } });
  return { token, user };
}

export async function getAlertState(server, { token }) {
  return (await server.getJson("/me/sync?wait=0", { token })).alerts;
}

/** Counts the jobs of `queueName` that are waiting, running or due for a retry. */
export async function countUnfinishedJobs({ context }, queueName) {
  const query = sql`select count(*) from pgboss.job where name = ${queueName} and state < 'completed'`;
  return (await query.execute(context.database)).rows[0].count;
}

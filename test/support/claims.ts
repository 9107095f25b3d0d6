import { buildSnapshot, postGames } from "./games";

/** Puts `name` in a Texas box score and resolves to the player's id. */
export async function createPlayer(server, name) {
  const box = [
    { side: "home", type: "bat", name, stats: { AB: 4, R: 1, H: 2, RBI: 1, BB: 0, SO: 1 } },
  ];
  const [{ gameId }] = await postGames(server, [buildSnapshot({ box })]);
  return (await server.getJson(`/games/${gameId}`)).box[0].playerId;
}

/** Claims the player and enters the mailed code. Resolves to the pending claim. */
export async function submitClaim(server, token, playerId, schoolEmail) {
  const started = await server.request("POST", "/claims", {
    token,
    body: { playerId, schoolEmail },
  });
  const confirmed = await server.request("POST", `/claims/${started.body.claim.id}/code`, {
    token,
    body: { code: server.smtp.readLatestCode(schoolEmail) },
  });
  return confirmed.body.claim;
}

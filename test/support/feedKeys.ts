import { hash } from "node:crypto";

import { capitalize, range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";

import { createFeedKey, findFeedSource } from "../../server/ingest/sources/feed/feedKeys";
import { buildSnapshot, postGames } from "./games";

/** Creates a key of the baseball team `slug`, whose `postGames` sends that team's home games. */
export async function createTeamSender(server, slug, name = slug) {
  const key = await createFeedKey(server.context, name, `baseball-${slug}`);
  const { keyId } = await findFeedSource(server.context.database, key);
  return {
    key,
    keyId,
    postGames: (games) =>
      postGames(
        server,
        games.map((game) => buildSnapshot({ home: slug, ...game })),
        key,
      ),
  };
}

/** Home wins on consecutive dates. `buildFields(index)` returns each one's other fields. */
export function buildDailyFinals(gameCount, buildFields) {
  return range(gameCount).map((index) => ({
    date: addDays("2025-02-14", index),
    status: "final",
    homeRuns: 9,
    awayRuns: 0,
    ...buildFields(index),
  }));
}

/** Roster entries whose names are too unlike to be taken for each other. */
export function buildInventedRoster(side, playerCount, seed = "") {
  return range(playerCount).map((index) => {
    const letters = hash("sha256", `${seed}/${index}`, "base64").replace(/[^a-z]/gi, "");
    return { side, name: `${capitalize(letters.slice(0, 5))} ${capitalize(letters.slice(5, 12))}` };
  });
}

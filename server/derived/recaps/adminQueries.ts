import { sql } from "kysely";

import type { AdminRecap, AdminRecapFilters, AdminRecapList } from "@chalkline/core/schemas/recaps";

import { selectPage } from "../../platform/database/pagination";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { loadRecapInputs } from "./loadRecapInputs";
import { calculateWaitMs } from "./writer/readiness";
import { writeRecap } from "./writer/writeRecap";

function selectSummaries(database: Database) {
  return database
    .selectFrom("recaps")
    .innerJoin("games", "games.id", "recaps.gameId")
    .innerJoin("teams as home", "home.id", "games.homeId")
    .innerJoin("teams as away", "away.id", "games.awayId")
    .select(["gameId", "title", "editedAt", "needsReview", "games.sport", "date"])
    .select(["homeRuns", "awayRuns", "home.name as homeName", "away.name as awayName"]);
}

export async function listAdminRecaps(
  database: Database,
  { state, sport, q: searchText }: AdminRecapFilters,
  offset: number,
): Promise<AdminRecapList> {
  let query = selectSummaries(database)
    .orderBy("needsReview", "desc")
    .orderBy("date", "desc")
    .orderBy("publishedAt", "desc")
    .orderBy("gameId");
  if (state === "flagged") query = query.where("needsReview", "=", true);
  if (state === "edited") query = query.where("editedAt", "is not", null);
  if (sport) query = query.where("games.sport", "=", sport);
  if (searchText) {
    const text = sql`lower(concat_ws(' ', title, home.name, away.name))`;
    query = query.where(sql<boolean>`strpos(${text}, lower(${searchText})) > 0`);
  }
  const { rows, nextOffset } = await selectPage(query, offset);
  return { recaps: rows, nextOffset };
}

export async function getAdminRecap(
  database: Database,
  gameId: string,
  now: Date,
): Promise<AdminRecap> {
  const recap = await selectSummaries(database)
    .leftJoin("users", "users.id", "recaps.editedBy")
    .select(["body", "recaps.version", "users.email as editedBy"])
    .where("gameId", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("recap"));
  const [final] = await loadRecapInputs(database, [gameId]);
  const isReady = final && calculateWaitMs(final, final.finalizedAt, now) === 0;
  return { ...recap, generated: isReady ? writeRecap(final) : null };
}

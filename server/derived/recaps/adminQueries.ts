import { sql } from "kysely";

import type { AdminRecap, AdminRecapFilters, AdminRecapList } from "@chalkline/core/schemas/recaps";
import { searchTeams } from "@chalkline/core/search/teamSearch";

import { loadCachedTeamIndex } from "../../catalog/teams/teamIndex";
import type { DataContext } from "../../platform/context";
import { selectPage } from "../../platform/database/pagination";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { loadRecapInputs } from "./loadRecapInputs";
import { hasWholeBox } from "./writer/readiness";
import { writeRecap } from "./writer/writeRecap";

function selectGames(database: Database) {
  return database
    .selectFrom("games")
    .innerJoin("teams as home", "home.id", "games.homeId")
    .innerJoin("teams as away", "away.id", "games.awayId")
    .select(["games.id as gameId", "games.sport", "date"])
    .select(["homeRuns", "awayRuns", "home.name as homeName", "away.name as awayName"]);
}

export async function listAdminRecaps(
  { database, changes }: DataContext,
  { state, sport, q: searchText }: AdminRecapFilters,
  offset: number,
): Promise<AdminRecapList> {
  let query = selectGames(database)
    .innerJoin("recaps", "recaps.gameId", "games.id")
    .select(["title", "editedAt", "needsReview"])
    .orderBy("needsReview", "desc")
    .orderBy("date", "desc")
    .orderBy("publishedAt", "desc")
    .orderBy("gameId");
  if (state === "flagged") query = query.where("needsReview", "=", true);
  if (state === "edited") query = query.where("editedAt", "is not", null);
  if (sport) query = query.where("games.sport", "=", sport);
  if (searchText) {
    const { teams } = await loadCachedTeamIndex(database, changes);
    const teamIds = sql<string>`any(${searchTeams(teams, searchText).map((team) => team.id)})`;
    query = query.where((where) =>
      where("homeId", "=", teamIds)
        .or("awayId", "=", teamIds)
        .or(sql<boolean>`strpos(lower(title), lower(${searchText})) > 0`),
    );
  }
  const { rows, nextOffset } = await selectPage(query, offset);
  return { recaps: rows, nextOffset };
}

const BLANK_RECAP = {
  title: "",
  body: "",
  version: 0,
  editedAt: null,
  editedBy: null,
  needsReview: false,
};

/** A final without a recap has a blank one, for an admin to write. */
export async function getAdminRecap(database: Database, gameId: string): Promise<AdminRecap> {
  const game = await selectGames(database).where("games.id", "=", gameId).executeTakeFirst();
  const recap = await database
    .selectFrom("recaps")
    .leftJoin("users", "users.id", "recaps.editedBy")
    .select(["title", "body", "recaps.version", "editedAt", "needsReview"])
    .select("users.email as editedBy")
    .where("gameId", "=", gameId)
    .executeTakeFirst();
  const [final] = await loadRecapInputs(database, [gameId]);
  if (!game || !(recap ?? final)) throw createNotFoundError("recap");
  const generated = final && hasWholeBox(final) ? writeRecap(final) : null;
  return { ...game, ...(recap ?? BLANK_RECAP), generated };
}

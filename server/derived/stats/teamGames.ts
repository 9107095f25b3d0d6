import { groupBy } from "es-toolkit";
import { sql } from "kysely";

import { type GameResult, getOutcome } from "@chalkline/core/games/results";
import type { Side } from "@chalkline/core/schemas/games";
import type { TeamGame } from "@chalkline/core/stats/teamSeason";

import { awaitAll } from "../../platform/awaitAll";
import type { Database } from "../../platform/database/schema";

export type TeamFinal = GameResult & { id: string };

interface LineFilter {
  teamId: string;
  /** The default is every player of the team. */
  playerId?: string;
  includesFielding?: boolean;
}

function matchAnyGame(games: TeamFinal[]) {
  return sql<string>`any(${games.map((game) => game.id)})`;
}

function listLines(
  database: Database,
  finals: TeamFinal[],
  { teamId, playerId, includesFielding = true }: LineFilter,
) {
  const selectLines = (side: Side) => {
    const query = database
      .selectFrom("settledLines")
      .select(["gameId", "playerId", "type", "starter", "decision", "stats", "rispStats"])
      .where("gameId", "=", matchAnyGame(finals.filter((game) => game[`${side}Id`] === teamId)))
      .where("side", "=", side)
      .$if(!includesFielding, (lines) => lines.where("type", "<>", "field"));
    return playerId ? query.where("playerId", "=", playerId) : query;
  };
  return selectLines("home").unionAll(selectLines("away")).execute();
}

function listDecisions(database: Database, finals: TeamFinal[]) {
  return database
    .selectFrom("gameDecisions")
    .select(["gameId", "decision"])
    .where("gameId", "=", matchAnyGame(finals))
    .where("playerId", "is not", null)
    .execute();
}

function listPartialBoxes(database: Database, finals: TeamFinal[]) {
  return database
    .selectFrom("partialBoxes")
    .select("gameId")
    .where("gameId", "=", matchAnyGame(finals))
    .execute();
}

/** Adds one team's outcome and settled lines to each of its `finals`. */
export async function loadTeamGames<Final extends TeamFinal>(
  database: Database,
  finals: Final[],
  filter: LineFilter,
): Promise<(Final & TeamGame)[]> {
  const [allLines, decisions, partialBoxes] = await awaitAll([
    listLines(database, finals, filter),
    listDecisions(database, finals),
    listPartialBoxes(database, finals),
  ]);
  const linesByGame = groupBy(allLines, (line) => line.gameId);

  return finals.map((game) => {
    const outcome =
      game.homeId === filter.teamId
        ? getOutcome(game.homeRuns, game.awayRuns)
        : getOutcome(game.awayRuns, game.homeRuns);
    const isDecided =
      outcome === "T" ||
      decisions.some(({ gameId, decision }) => gameId === game.id && decision === outcome);
    const lines = (linesByGame[game.id] ?? []).map((line) => ({
      isDecisionKnown: isDecided || line.decision !== null,
      ...line,
    }));
    const isBoxPartial = partialBoxes.some(({ gameId }) => gameId === game.id);
    return { ...game, outcome, isBoxPartial, lines };
  });
}

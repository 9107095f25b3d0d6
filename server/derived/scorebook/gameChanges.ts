import { partition } from "es-toolkit";
import { sql } from "kysely";

import type { SettledGame } from "@chalkline/core/stats/settleGame";

import { hasChangedField, type GameChange } from "../../ingest/games/gameChange";
import type { EventHandler } from "../../platform/database/events";
import type { Database } from "../../platform/database/schema";
import { queueScorebookJobs } from "./scorebookJobs";
import { recordScoreCorrections } from "./scoreCorrections";
import { storeScorebooks } from "./storeScorebooks";

const SCOREBOOK_FIELDS = [
  "season",
  "homeId",
  "awayId",
  "status",
  "homeRuns",
  "awayRuns",
  "inning",
  "half",
  "reportedOuts",
  "scheduledInnings",
] as const;

function omitsSituation({ current }: GameChange): boolean {
  const { status, reportedOuts, reportedBases } = current;
  return status === "live" && (reportedOuts === null || reportedBases === null);
}

function affectsScorebook(change: GameChange): boolean {
  const { previous, current, boxChanged, playsChanged } = change;
  if (!previous) return boxChanged || playsChanged;
  // A live box score changes with every pitch, and the next play brings the scorebook up to date.
  const hasNewBox = boxChanged && current.status !== "live";
  return (
    playsChanged || hasNewBox || omitsSituation(change) || hasChangedField(change, SCOREBOOK_FIELDS)
  );
}

/** Only players' game logs show the stored scorebook of a live game with a reported situation. */
function isDeferrable(change: GameChange): boolean {
  return change.current.status === "live" && !omitsSituation(change);
}

/** Serves the outs and bases that the plays give wherever a game is listed. */
async function storeCountedSituations(database: Database, games: SettledGame[]): Promise<void> {
  const rows = games
    .filter(
      ({ game, report }) => game.outs !== report.game.outs || game.bases !== report.game.bases,
    )
    .map(({ game: { id, outs, bases } }) => ({ id, outs, bases }));
  if (rows.length === 0) return;
  await sql`
    update games set outs = counted.outs, bases = counted.bases
    from json_to_recordset(${JSON.stringify(rows)}) as counted (id text, outs integer, bases boolean[])
    where games.id = counted.id
  `.execute(database);
}

function listGameIds(changes: GameChange[]): string[] {
  return changes.map(({ current }) => current.id);
}

export const updateScorebooks: EventHandler<"gamesChanged"> = async (transaction, changes) => {
  const { database } = transaction;
  const [deferred, immediate] = partition(changes.filter(affectsScorebook), isDeferrable);
  await queueScorebookJobs(database, listGameIds(deferred));
  const games = await storeScorebooks(transaction, listGameIds(immediate));
  await storeCountedSituations(database, games);
  await recordScoreCorrections(transaction, changes);
};

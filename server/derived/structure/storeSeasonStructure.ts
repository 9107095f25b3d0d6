import { pick } from "es-toolkit";
import { sql } from "kysely";

import type { Game } from "@chalkline/core/schemas/games";
import { STRUCTURE_FIELDS } from "@chalkline/core/seasons/inferSeasonStructure";
import { calculatePregames } from "@chalkline/core/seasons/pregame";

import { publishGame, publishGameLogs } from "../../ingest/games/publishGameChanges";
import type { GameRow } from "../../ingest/games/tables";
import { findSeasonPolls } from "../../ingest/polls/storePoll";
import { serializeRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SeasonInputs } from "../seasonInputs/seasonInputs";

const LABEL_FIELDS = ["stage", "neutral", "hostBatsFirst"] as const;

interface StructureChange {
  row: Pick<Game, "id" | (typeof STRUCTURE_FIELDS)[number] | "pregame">;
  isRelabeled: boolean;
}

/** Several times faster than a deep comparison. A `json` column keeps the order of its keys. */
function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

async function listChanges(database: Database, inputs: SeasonInputs): Promise<StructureChange[]> {
  const games = await inputs.loadGames();
  const polls = await findSeasonPolls(database, inputs.scope);
  const differences = await inputs.loadRecordDifferences();
  const { homeWinProbabilities } = await inputs.loadForecast();
  const pregames = calculatePregames(games, polls, differences, homeWinProbabilities);
  const storedGames = new Map((await inputs.loadStoredGames()).map((game) => [game.id, game]));
  return games.flatMap((game) => {
    const stored = storedGames.get(game.id);
    const pregame = pregames.get(game.id) ?? null;
    const hasChanged = (field: (typeof STRUCTURE_FIELDS)[number]) =>
      !isSameValue(game[field], stored?.[field]);
    if (!STRUCTURE_FIELDS.some(hasChanged) && isSameValue(pregame, stored?.pregame)) return [];
    const row = { id: game.id, ...pick(game, STRUCTURE_FIELDS), pregame };
    return { row, isRelabeled: LABEL_FIELDS.some(hasChanged) };
  });
}

/**
 * Updates the rows that no writer has locked. A label reported since the games were read stays.
 * `updated_at` rises by the least step, so that a silent live game still looks silent.
 */
async function updateUnlockedGames(database: Database, changes: StructureChange[]) {
  const { rows } = await sql<GameRow & Game>`
    with unlocked as materialized (
      select id from games where id = any(${changes.map(({ row }) => row.id)})
      for no key update skip locked
    )
    update games set
      stage = coalesce(games.reported_stage, settled.stage),
      postseason = coalesce(games.reported_postseason, settled.postseason),
      conference_game = coalesce(games.reported_conference_game, settled.conference_game),
      neutral = coalesce(games.reported_neutral, settled.neutral),
      host_bats_first = settled.host_bats_first,
      day_order = settled.day_order,
      series = settled.series,
      pregame = settled.pregame,
      updated_at = games.updated_at + interval '1 millisecond'
    from json_populate_recordset(null::games, ${serializeRows(changes.map(({ row }) => row))}) settled
    where games.id = settled.id and games.id in (select id from unlocked)
    returning games.*
  `.execute(database);
  return rows;
}

async function announceFinals(transaction: WriteTransaction, inputs: SeasonInputs, games: Game[]) {
  const finals = new Map(
    games.filter((game) => game.status === "final").map((game) => [game.id, game]),
  );
  const changes = (await inputs.loadStoredGames()).flatMap((previous) => {
    const current = finals.get(previous.id);
    return current ? { id: current.id, previous, current } : [];
  });
  await transaction.emit("finalsRestructured", changes);
}

/**
 * Writes the inferred columns of a season's games. Call it last in its transaction: it never waits
 * for the game writer, and the writer then waits only for the commit. Resolves to `false` if a
 * locked game was skipped.
 */
export async function storeSeasonStructure(
  transaction: WriteTransaction,
  inputs: SeasonInputs,
): Promise<boolean> {
  const changes = await listChanges(transaction.database, inputs);
  if (changes.length === 0) return true;
  const updatedGames = await updateUnlockedGames(transaction.database, changes);
  for (const game of updatedGames) {
    publishGame(transaction, game);
    if (game.bracketNodeId) transaction.publish(`bracket:${game.sport}`);
  }

  const relabeledIds = new Set(
    changes.flatMap(({ row, isRelabeled }) => (isRelabeled ? row.id : [])),
  );
  const relabeledGames = updatedGames.filter((game) => relabeledIds.has(game.id));
  if (relabeledGames.length > 0) {
    await publishGameLogs(
      transaction,
      relabeledGames.map((game) => game.id),
    );
    await transaction.emit("gamesRelabeled", relabeledGames);
  }
  await announceFinals(transaction, inputs, updatedGames);
  return updatedGames.length === changes.length;
}

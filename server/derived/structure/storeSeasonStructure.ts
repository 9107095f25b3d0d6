import { pick } from "es-toolkit";
import { sql } from "kysely";

import { isTournamentStage } from "@chalkline/core/games/stages";
import type { Game } from "@chalkline/core/schemas/games";
import { STRUCTURE_FIELDS } from "@chalkline/core/seasons/inferSeasonStructure";
import { calculatePregames } from "@chalkline/core/seasons/pregame";

import { publishGame, publishGameLogs } from "../../ingest/games/publishGameChanges";
import type { GameRow } from "../../ingest/games/tables";
import { findSeasonPolls } from "../../ingest/polls/storePoll";
import { serializeRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { DERIVED_COLUMNS, type SeasonInputs } from "../seasonInputs/seasonInputs";
import { loadPlacements } from "../tournaments/placements";

const LABEL_FIELDS = ["stage", "neutral", "hostBatsFirst", "stakes"] as const;

interface StructureChange {
  row: Pick<Game, "id" | (typeof DERIVED_COLUMNS)[number]>;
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
  const placements = await loadPlacements(database, inputs);
  const storedGames = new Map((await inputs.loadStoredGames()).map((game) => [game.id, game]));
  return games.flatMap((game) => {
    const stored = storedGames.get(game.id);
    const placement = placements.get(game.id);
    const row = {
      id: game.id,
      pregame: pregames.get(game.id) ?? null,
      bracketNodeId: placement?.bracketNodeId ?? null,
      stakes: placement?.stakes ?? null,
      ...pick(game, STRUCTURE_FIELDS),
    };
    const hasChanged = (column: (typeof DERIVED_COLUMNS)[number]) =>
      !isSameValue(row[column], stored?.[column]);
    if (!DERIVED_COLUMNS.some(hasChanged)) return [];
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
      bracket_node_id = settled.bracket_node_id,
      stakes = settled.stakes,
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
    if (isTournamentStage(game.stage)) transaction.publish(`bracket:${game.sport}`);
  }

  const relabeledIds = new Set(
    changes.flatMap(({ row, isRelabeled }) => (isRelabeled ? row.id : [])),
  );
  const relabeledGames = updatedGames.filter((game) => relabeledIds.has(game.id));
  if (relabeledGames.length > 0) {
    transaction.publish(`bracket:${inputs.scope.sport}`);
    await publishGameLogs(
      transaction,
      relabeledGames.map((game) => game.id),
    );
    await transaction.emit("gamesRelabeled", relabeledGames);
  }
  await announceFinals(transaction, inputs, updatedGames);
  return updatedGames.length === changes.length;
}

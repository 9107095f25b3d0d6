import { compareText } from "@chalkline/core/format/compareText";
import type { GameUpdate } from "@chalkline/core/schemas/feed";

import { findGamesBySourceId } from "../../games/sourceIds";
import { catchFileError, IMPORT_SOURCE, type ImportRun } from "./importRun";
import { readGamesFile } from "./readGamesFile";

/** A game that the import may write. */
export interface GameTarget {
  update: GameUpdate;
  /** The first row about the game. Absent for a stored game that no file has mentioned yet. */
  origin?: { path: string; line: number };
  /** Set if an earlier import stored the game. */
  storedId?: string;
}

async function readTargets(run: ImportRun, path: string): Promise<GameTarget[]> {
  const games = await readGamesFile(run, path);
  return games.map(({ update, line }) => ({ update, origin: { path, line } }));
}

/**
 * Sorts by teams, so that a batch locks and loads few rosters. The rest is playing order, which
 * numbers the games of a doubleheader that states no numbers.
 */
function buildSortKey({ home, away, date, gameNumber, startTime, sourceId }: GameUpdate): string {
  const teams = [home.toLowerCase(), away.toLowerCase()].sort();
  return [...teams, date, gameNumber ?? "last", startTime, sourceId?.padStart(20)].join("\n");
}

/** The games of `gamesPath` and of the season's earlier imports, in an order that no file affects. */
export async function loadGameTargets(run: ImportRun, gamesPath?: string): Promise<GameTarget[]> {
  const { context, sport, season } = run;
  const targets = (gamesPath && (await catchFileError(run, gamesPath, readTargets))) || [];
  const storedGames = await findGamesBySourceId(context.database, IMPORT_SOURCE, { sport, season });

  const listedTargets = new Map(targets.map((target) => [target.update.sourceId, target]));
  const updatedAt = context.clock.now().toISOString();
  for (const [
    sourceId,
    { id: storedId, date, homeId: home, awayId: away, status },
  ] of storedGames) {
    const listedTarget = listedTargets.get(sourceId);
    if (listedTarget) listedTarget.storedId = storedId;
    else
      targets.push({
        storedId,
        update: { sport, season, updatedAt, sourceId, date, home, away, status },
      });
  }
  return targets
    .map((target) => ({ target, key: buildSortKey(target.update) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ target }) => target);
}

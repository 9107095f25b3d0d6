import { addDays } from "@chalkline/core/format/dates";
import type { BracketField } from "@chalkline/core/schemas/bracket";
import type { Sport } from "@chalkline/core/games/sports";

import { loadBracket } from "../../../server/derived/tournaments/queries";
import { setBracketOpeners } from "../../../server/ingest/brackets/openers";
import type { DataContext } from "../../../server/platform/context";
import type { Database } from "../../../server/platform/database/schema";
import { runTransaction } from "../../../server/platform/database/transaction";
import { getCyclicItem } from "../simulator/random";
import { buildStartTime, getMidnight } from "./calendar";
import type { League } from "./league";
import { planGame, type PlannedGame } from "./plannedGame";
import { isFirstSlotOfDay, SLOT_DAY_OFFSETS, WORLD_SERIES_VENUES } from "./tournament";

const GAME_DAY_OFFSETS = SLOT_DAY_OFFSETS.world_series;
/** A new series opens this many days ago, so that it is in progress today. */
const ELAPSED_DAY_COUNT = 4;
/** A series is replaced once a new one would open after its last game. */
const REPLACEMENT_AGE_DAYS = Math.max(...GAME_DAY_OFFSETS) + 1 + ELAPSED_DAY_COUNT;

/** Indexes into the teams by strength. They leave most ranked teams their regular schedule. */
const OPENER_TEAM_INDEXES = [
  [1, 15],
  [7, 9],
  [3, 13],
  [5, 11],
] as const;

export interface Championship {
  field: BracketField;
  openingDate: string;
  teamIds: string[];
}

/** Finds the series of the latest season that has one. */
export async function findChampionship(
  database: Database,
  sport: Sport,
): Promise<Championship | null> {
  const openers = await database
    .selectFrom("bracketOpeners")
    .selectAll()
    .where("sport", "=", sport)
    .orderBy("season", "desc")
    .orderBy("slot")
    .limit(OPENER_TEAM_INDEXES.length)
    .execute();
  if (!openers[0]) return null;
  return {
    field: { sport, season: openers[0].season, openers },
    openingDate: openers[0].date,
    teamIds: openers.flatMap(({ homeId, awayId }) => [homeId, awayId]),
  };
}

/** Opens a series unless the season has a recent one. */
export async function openChampionship(context: DataContext, league: League): Promise<void> {
  const { sport, season, today, teams } = league;
  const latest = await findChampionship(context.database, sport);
  const isRecent = latest && today < addDays(latest.openingDate, REPLACEMENT_AGE_DAYS);
  if (isRecent && latest.field.season === season) return;

  const openers = OPENER_TEAM_INDEXES.map(([homeIndex, awayIndex], gameIndex) => ({
    date: addDays(today, getCyclicItem(GAME_DAY_OFFSETS, gameIndex) - ELAPSED_DAY_COUNT),
    homeId: getCyclicItem(teams, homeIndex).id,
    awayId: getCyclicItem(teams, awayIndex).id,
  }));
  await runTransaction(context, (transaction) =>
    setBracketOpeners(transaction, { sport, season, openers }),
  );
}

/** A day's first game that is planned on the day itself is already under way. */
function chooseStartTime(league: League, date: string, isFirstOfDay: boolean): string {
  if (date === league.today) return buildStartTime(league.now, isFirstOfDay ? -25 : 50);
  return buildStartTime(getMidnight(date, league.timeZone), (isFirstOfDay ? 14 : 19) * 60);
}

/** Plans each game of the series whose two teams the stored results have decided. */
export async function planChampionshipGames(
  database: Database,
  league: League,
  { field, openingDate }: Championship,
): Promise<PlannedGame[]> {
  const { nodes } = await loadBracket(database, field);
  return nodes.flatMap((node) => {
    const [away, home] = node.teamIds.map((id) => league.teams.find((team) => team.id === id));
    if (!home || !away || node.necessity !== "required") return [];

    const dayOffset = getCyclicItem(GAME_DAY_OFFSETS, node.slot - 1);
    const date = addDays(openingDate, dayOffset);
    const isFirstOfDay = isFirstSlotOfDay("world_series", node.slot);
    const startTime = node.game?.startTime ?? chooseStartTime(league, date, isFirstOfDay);
    return {
      ...planGame(league, { home, away }, { date, gameNumber: 1, startTime }),
      season: field.season,
      venue: WORLD_SERIES_VENUES[league.sport],
      stage: "world_series",
      neutral: true,
      postseason: true,
    };
  });
}

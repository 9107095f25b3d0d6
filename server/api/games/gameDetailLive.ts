import { isEqual } from "es-toolkit";
import { sql } from "kysely";

import { calculateCurrentWinProbability } from "@chalkline/core/forecast/winProbability";
import { normalizePlayerName } from "@chalkline/core/players/playerName";
import { listAtBatPitches } from "@chalkline/core/plays/pitches";
import type { Player } from "@chalkline/core/plays/types";
import type { LiveGame, LivePlayer } from "@chalkline/core/schemas/liveGame";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import type { SettledGame } from "@chalkline/core/stats/settleGame";

import { prepareQuery } from "../../platform/database/preparedQueries";
import type { Database } from "../../platform/database/schema";

function convertPlayer({ playerId, name }: Player): LivePlayer {
  return { playerId, name: playerId === null ? normalizePlayerName(name) : name };
}

/** The plays name the runners only while they agree with the bases that the source reports. */
function listRunners({ game, liveState }: SettledGame): LiveGame["runners"] {
  const runners = isEqual(liveState?.bases, game.bases) ? liveState?.runners : null;
  return runners?.map((runner) => runner && convertPlayer(runner)) ?? [null, null, null];
}

/** The box score's figure, else the pitches of the finished plate appearances and of this one. */
function countPitches({ game, report, liveState }: SettledGame, pitcher: Player): number | null {
  const line = report.lines.find(
    ({ type, playerId }) => type === "pitch" && playerId === pitcher.playerId,
  );
  // A press-box file has 0 where its scorer counts no pitches.
  if (line?.stats.NP) return line.stats.NP;
  if (liveState?.pitcher !== pitcher || liveState.pitchCount === null) return null;
  return liveState.pitchCount + listAtBatPitches(game, report.pitchSequence).pitches.length || null;
}

/** Picks `keys` of a season line. A figure that lacks some games is null: there is no room to say so. */
function pickFigures<Key extends string>(
  line:
    | (Record<NoInfer<Key>, number | null> & Pick<SeasonStats["batting"], "G" | "gameCounts">)
    | undefined,
  keys: Key[],
) {
  if (!line?.G) return null;
  const entries = keys.map((key) => [key, line.gameCounts?.[key] ? null : line[key]]);
  return Object.fromEntries(entries) as Record<Key, number | null>;
}

const querySeasonLines = prepareQuery("season-lines", (database) =>
  database
    .selectFrom("seasonStats")
    .select(["playerId", "teamId", "batting", "pitching"])
    .where("season", "=", sql<number>`$1`)
    .where("playerId", "in", sql<string>`($2, $3)`),
);

export async function loadLiveGame(
  database: Database,
  settled: SettledGame,
  pregameProbability: number,
): Promise<LiveGame | null> {
  const { game, matchup, report } = settled;
  if (!matchup) return null;
  const { isInningBreak, batter, pitcher, dueUp } = matchup;
  const playerIds = [batter?.playerId, pitcher?.playerId];
  const seasonRows = await querySeasonLines(database, [game.season, ...playerIds]);
  const findSeason = ({ playerId, side }: Player) =>
    seasonRows.find((row) => row.playerId === playerId && row.teamId === game[`${side}Id`]);
  return {
    homeWinProbability: calculateCurrentWinProbability(game, pregameProbability),
    isInningBreak,
    runners: isInningBreak ? [null, null, null] : listRunners(settled),
    batter: batter && {
      ...convertPlayer(batter),
      season: pickFigures(findSeason(batter)?.batting, ["AVG", "HR", "RBI"]),
    },
    pitcher: pitcher && {
      ...convertPlayer(pitcher),
      pitchCount: countPitches(settled, pitcher),
      season: pickFigures(findSeason(pitcher)?.pitching, ["ERA", "SO"]),
    },
    dueUp: dueUp.map(convertPlayer),
    pitchSequence: isInningBreak ? null : report.pitchSequence,
  };
}

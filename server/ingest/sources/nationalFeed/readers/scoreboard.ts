import { orderBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import { SECOND_MS } from "@chalkline/core/format/durations";
import type { GameStatus } from "@chalkline/core/schemas/games";

import { getDateTimeZone, isPlaceholderStart } from "../assumptions";
import { countDaysApart, getLocalTime } from "../calendar";
import { readGameState, type GameState } from "./gameState";
import { buildListSchema, countSchema, textSchema } from "./values";

export interface SourceTeam {
  slug: string;
  name: string;
  conferenceSlug: string;
}

interface ScoreboardGame {
  sourceId: string;
  date: string;
  startTime?: string;
  postseason?: true;
  home: SourceTeam;
  away: SourceTeam;
  state: GameState;
}

const teamSchema = z.object({
  score: countSchema,
  names: z.object({ seo: textSchema, short: textSchema }),
  conferences: buildListSchema(z.object({ conferenceSeo: textSchema })).catch([]),
});

const rowSchema = z.object({
  gameID: textSchema,
  url: textSchema,
  home: teamSchema,
  away: teamSchema,
  gameState: textSchema,
  currentPeriod: textSchema,
  finalMessage: textSchema,
  startTime: textSchema,
  startTimeEpoch: textSchema,
  bracketId: textSchema,
});
type Row = z.infer<typeof rowSchema>;

const replySchema = z.object({ games: buildListSchema(z.object({ game: rowSchema })) });

const PLACEHOLDER_TEAM_NAME = /^(tba|tbd|)$/i;
const STATUSES_BY_PROGRESS: GameStatus[] = ["final", "live", "cancelled", "postponed", "scheduled"];

function readTeam({ names, conferences }: Row["home"]): SourceTeam {
  return {
    slug: names.seo,
    name: names.short || names.seo,
    conferenceSlug: conferences[0]?.conferenceSeo ?? "",
  };
}

function readStart(row: Row, scoreboardDate: string): Pick<ScoreboardGame, "date" | "startTime"> {
  if (!/^\d{10}$/.test(row.startTimeEpoch)) return { date: scoreboardDate };
  const start = new Date(Number(row.startTimeEpoch) * SECOND_MS);
  const { date, hour } = getLocalTime(start, getDateTimeZone(row.home.names.seo));
  if (isPlaceholderStart(row.startTime, hour) || countDaysApart(date, scoreboardDate) > 1) {
    return { date: scoreboardDate };
  }
  return { date, startTime: start.toISOString() };
}

function readRow(row: Row, scoreboardDate: string): ScoreboardGame {
  return {
    // The /game routes take the id in `url`, from which `gameID` can differ.
    sourceId: /^\/game\/(\d+)/.exec(row.url)?.[1] ?? row.gameID,
    ...readStart(row, scoreboardDate),
    ...(row.bracketId !== "" && { postseason: true }),
    home: readTeam(row.home),
    away: readTeam(row.away),
    state: readGameState(row, { home: row.home.score, away: row.away.score }),
  };
}

function isPlaceholder({ sourceId, home, away }: ScoreboardGame): boolean {
  const hasTeams = ![home, away].some((team) => PLACEHOLDER_TEAM_NAME.test(team.name));
  return !hasTeams || !/^\d{1,12}$/.test(sourceId);
}

/** Reads the reply of `/scoreboard` for `scoreboardDate`. Of rows with one id, the furthest along is kept. */
export function readScoreboard(reply: unknown, scoreboardDate: string): ScoreboardGame[] {
  const games = replySchema
    .parse(reply)
    .games.map(({ game }) => readRow(game, scoreboardDate))
    .filter((game) => !isPlaceholder(game));
  const getProgressIndex = (game: ScoreboardGame) =>
    STATUSES_BY_PROGRESS.indexOf(game.state.status);
  const uniqueGames = uniqBy(orderBy(games, [getProgressIndex], ["asc"]), (game) => game.sourceId);
  return orderBy(uniqueGames, [(game) => game.startTime ?? "TBA", "sourceId"], ["asc"]);
}

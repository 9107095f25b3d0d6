import { orderBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import { SECOND_MS } from "@chalkline/core/format/durations";
import type { Sport } from "@chalkline/core/games/sports";
import type { GameStatus } from "@chalkline/core/schemas/games";

import { isPlaceholderTeamName } from "../../../../catalog/teams/placeholderNames";
import type { IncompleteRow } from "../../../publishedRecords/tables";
import { getDateTimeZone, isPlaceholderStart } from "../assumptions";
import { countDaysApart, getLocalTime } from "../calendar";
import { labelsSchema, readGameLabels, type GameLabels } from "./gameLabels";
import { isMarkedFinal, readGameState, type GameState } from "./gameState";
import { buildListSchema, countSchema, flagSchema, textSchema } from "./values";

export interface SourceTeam {
  slug: string;
  name: string;
  conferenceSlugs: string[];
}

interface ScoreboardScope {
  sport: Sport;
  date: string;
}

export interface ScoreboardGame {
  sourceId: string;
  sourceOrder: number | undefined;
  date: string;
  startTime?: string;
  home: SourceTeam;
  away: SourceTeam;
  state: GameState;
  labels: GameLabels;
  /** What the row lacks to be a game, or to be the final that it claims to be. */
  missing: IncompleteRow["missing"] | null;
}

const teamSchema = z.object({
  score: countSchema,
  winner: flagSchema,
  names: z.object({ seo: textSchema, short: textSchema }),
  conferences: buildListSchema(z.object({ conferenceSeo: textSchema })).catch([]),
});

const rowSchema = labelsSchema.extend({
  gameID: textSchema,
  url: textSchema,
  home: teamSchema,
  away: teamSchema,
  gameState: textSchema,
  currentPeriod: textSchema,
  finalMessage: textSchema,
  startTime: textSchema,
  startTimeEpoch: textSchema,
});
type Row = z.infer<typeof rowSchema>;

const replySchema = z.object({ games: buildListSchema(z.object({ game: rowSchema })) });

const STATUSES_BY_PROGRESS: GameStatus[] = ["final", "live", "cancelled", "postponed", "scheduled"];

function readTeam({ names, conferences }: Row["home"]): SourceTeam {
  return {
    slug: names.seo,
    name: names.short || names.seo,
    conferenceSlugs: conferences.map((conference) => conference.conferenceSeo),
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

function findMissingPart(
  row: Row,
  teams: SourceTeam[],
  state: GameState,
): ScoreboardGame["missing"] {
  if (teams.some(({ name }) => name === "" || isPlaceholderTeamName(name))) return "opponent";
  return isMarkedFinal(row) && state.status === "scheduled" ? "score" : null;
}

function readRow(row: Row, { sport, date }: ScoreboardScope): ScoreboardGame {
  // The /game routes take the id in `url`, from which `gameID` can differ.
  const sourceId = /^\/game\/(\d+)/.exec(row.url)?.[1] ?? row.gameID;
  const [home, away] = [readTeam(row.home), readTeam(row.away)];
  const results = {
    home: { score: row.home.score, isWinner: row.home.winner },
    away: { score: row.away.score, isWinner: row.away.winner },
  };
  const state = readGameState(row, results, sport);
  return {
    sourceId,
    // Unlike a row's index, its id stays the same when other rows are added.
    sourceOrder: z.int32().safeParse(Number(sourceId)).data,
    ...readStart(row, date),
    home,
    away,
    state,
    labels: readGameLabels(row),
    missing: findMissingPart(row, [home, away], state),
  };
}

function getProgressIndex({ missing, state }: ScoreboardGame): number {
  return missing === "opponent" ? Infinity : STATUSES_BY_PROGRESS.indexOf(state.status);
}

/** Reads the reply of `/scoreboard`. Of rows with one id, the furthest along is kept. */
export function readScoreboard(reply: unknown, scope: ScoreboardScope): ScoreboardGame[] {
  const games = replySchema
    .parse(reply)
    .games.map(({ game }) => readRow(game, scope))
    .filter((game) => /^\d{1,12}$/.test(game.sourceId));
  const uniqueGames = uniqBy(orderBy(games, [getProgressIndex], ["asc"]), (game) => game.sourceId);
  return orderBy(uniqueGames, [(game) => game.startTime ?? "TBA", "sourceId"], ["asc"]);
}

import { z } from "zod";

import type { Sport } from "@chalkline/core/games/sports";
import type { GameUpdate } from "@chalkline/core/schemas/feed";
import type { LineScore } from "@chalkline/core/schemas/games";

import { labelsSchema, readGameLabels, type GameLabels } from "./gameLabels";
import { readGameState, type GameState } from "./gameState";
import {
  buildListSchema,
  buildOptionalSchema,
  countSchema,
  flagSchema,
  textSchema,
} from "./values";

type Situation = Required<Pick<GameUpdate, "balls" | "strikes" | "outs" | "bases">>;

export interface Contest {
  state: GameState;
  labels: GameLabels;
  situation: Situation;
  venue: string | undefined;
  /** As reported: it may contradict the score. */
  lineScore: LineScore;
  hasBoxScore: boolean;
  hasPlays: boolean;
}

export const UNKNOWN_SITUATION: Situation = { balls: null, strikes: null, outs: null, bases: null };

const contestSchema = labelsSchema.extend({
  gameState: textSchema,
  currentPeriod: textSchema,
  finalMessage: textSchema,
  statusCodeDisplay: textSchema,
  hasBoxscore: flagSchema,
  hasPbp: flagSchema,
  teams: z
    .array(z.object({ isHome: z.boolean(), score: countSchema, isWinner: flagSchema }))
    .length(2),
  linescores: buildListSchema(
    z.object({ period: textSchema, home: countSchema, visit: countSchema }),
  ).catch([]),
  location: buildOptionalSchema({ venue: textSchema }),
  stats: buildOptionalSchema({
    balls: countSchema,
    strikes: countSchema,
    outs: countSchema,
    playerOnFirst: flagSchema,
    playerOnSecond: flagSchema,
    playerOnThird: flagSchema,
  }),
});
type ReportedContest = z.infer<typeof contestSchema>;

const replySchema = z.object({ contests: z.tuple([contestSchema], z.unknown()) });

function readSituation(stats: ReportedContest["stats"]): Situation {
  if (!stats) return UNKNOWN_SITUATION;
  const { playerOnFirst: first, playerOnSecond: second, playerOnThird: third } = stats;
  const hasBases = first !== undefined && second !== undefined && third !== undefined;
  return {
    balls: stats.balls ?? null,
    strikes: stats.strikes ?? null,
    outs: stats.outs ?? null,
    bases: hasBases ? [first, second, third] : null,
  };
}

/** `rows` mixes numbered innings, blank unplayed innings and the totals "R", "H" and "E". */
function readLineScoreRow(rows: ReportedContest["linescores"], column: "home" | "visit") {
  const playedInnings = rows
    .filter((row) => /^\d+$/.test(row.period) && row.visit !== undefined)
    .toSorted((first, second) => Number(first.period) - Number(second.period));
  const findTotal = (period: string) => rows.find((row) => row.period === period)?.[column] ?? null;
  return {
    innings: playedInnings.map((row) => row[column] ?? null),
    hits: findTotal("H"),
    errors: findTotal("E"),
  };
}

/** Reads the reply of `/game/:id`. */
export function readContest(reply: unknown, sport: Sport): Contest {
  const [contest] = replySchema.parse(reply).contests;
  const home = contest.teams.find((team) => team.isHome);
  const away = contest.teams.find((team) => !team.isHome);
  const state = readGameState(contest, { home, away }, sport);
  return {
    state,
    labels: readGameLabels(contest),
    situation: state.status === "live" ? readSituation(contest.stats) : UNKNOWN_SITUATION,
    venue: contest.location?.venue || undefined,
    lineScore: {
      home: readLineScoreRow(contest.linescores, "home"),
      away: readLineScoreRow(contest.linescores, "visit"),
    },
    hasBoxScore: contest.hasBoxscore !== false,
    hasPlays: contest.hasPbp !== false,
  };
}

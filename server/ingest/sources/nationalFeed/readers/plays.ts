import { z } from "zod";

import type { PlayUpdate } from "@chalkline/core/schemas/plays";

import type { Score } from "./gameState";
import { buildListSchema, countSchema, sidesByTeamIdSchema, textSchema } from "./values";

const MAX_INNING = 40;

const playSchema = z.object({
  playText: textSchema,
  homeScore: countSchema,
  visitorScore: countSchema,
});

const periodSchema = z.object({
  periodNumber: z.coerce.number().int().min(1).max(MAX_INNING),
  /** `teamId` is the team at bat. */
  playbyplayStats: buildListSchema(
    z.object({ teamId: textSchema, plays: buildListSchema(playSchema) }),
  ),
});

const replySchema = z.object({
  teams: sidesByTeamIdSchema,
  periods: buildListSchema(periodSchema),
});

/** The source separates clauses with "3a", and writes names as "Doe,Sam". */
function formatPlayText(text: string): string {
  return text.replaceAll(/3a(?=\s)/g, ";").replaceAll(/,(?=\p{L})/gu, ", ");
}

/**
 * Reads the reply of `/game/:id/play-by-play`. A play carries a score only when it changes, so the
 * score is carried forward. If it ever exceeds `gameScore`, every play's score is unknown.
 */
export function readPlays(reply: unknown, gameScore: Score): PlayUpdate[] {
  const { teams: sidesByTeamId, periods } = replySchema.parse(reply);
  const reportedPlays = periods
    .toSorted((first, second) => first.periodNumber - second.periodNumber)
    .flatMap(({ periodNumber, playbyplayStats }) =>
      playbyplayStats.flatMap(({ teamId, plays }) =>
        plays.map((play) => ({ ...play, inning: periodNumber, side: sidesByTeamId.get(teamId) })),
      ),
    );

  const plays: PlayUpdate[] = [];
  let homeRuns = 0;
  let awayRuns = 0;
  let contradictsScore = false;
  for (const { playText, homeScore, visitorScore, inning, side } of reportedPlays) {
    homeRuns = homeScore ?? homeRuns;
    awayRuns = visitorScore ?? awayRuns;
    contradictsScore ||= homeRuns > gameScore.home || awayRuns > gameScore.away;
    if (!playText || !side) continue;
    const half = side === "home" ? "bottom" : "top";
    const text = formatPlayText(playText);
    plays.push({ seq: plays.length + 1, inning, half, text, homeRuns, awayRuns });
  }
  if (!contradictsScore) return plays;
  return plays.map((play) => ({ ...play, homeRuns: null, awayRuns: null }));
}

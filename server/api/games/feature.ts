import { z } from "zod";

import { addDays } from "@chalkline/core/format/dates";
import { HOUR_MS } from "@chalkline/core/format/durations";
import { MORNING_HOUR } from "@chalkline/core/games/scoreboard";
import { sportQuerySchema } from "@chalkline/core/schemas/common";
import {
  gameDatesSchema,
  scoreboardQuerySchema,
  scoreboardSchema,
} from "@chalkline/core/schemas/games";

import { redirectMergedGames } from "../../ingest/games/mergedGames";
import type { Feature } from "../../platform/feature";
import { registerGameDetailRoute } from "./gameDetailRoute";
import { listGameDates, loadScoreboardJson } from "./queries";

/** A date is current from its start in UTC until its end in the westernmost time zone. */
const CURRENT_DATE_DURATION_MS = 36 * HOUR_MS;

function isCurrentDate(date: string, now: Date): boolean {
  const elapsedMs = now.getTime() - Date.parse(date);
  return elapsedMs >= 0 && elapsedMs < CURRENT_DATE_DURATION_MS;
}

/** Covers the games that ended between midnight and morning in any American time zone. */
function getOvernightStart(date: string, now: Date): Date {
  return new Date(Math.max(Date.parse(date), now.getTime() - MORNING_HOUR * HOUR_MS));
}

const tags = ["Games"];
const config = { hasPriority: true };

export const gamesFeature: Feature = {
  registerRoutes(routes, context) {
    const { cache, clock, database } = context;
    redirectMergedGames(routes, database);

    routes.get(
      "/games",
      {
        config,
        // Helmet builds its headers anew for each request. Cached JSON carries the one that it needs.
        helmet: false,
        schema: {
          summary: "List one date's games, least recently updated first",
          tags,
          querystring: scoreboardQuerySchema.extend({
            overnight: z
              .stringbool()
              .optional()
              .describe(
                "Adds the previous date's live and just-ended games. The default is true for today.",
              ),
          }),
          response: { 200: scoreboardSchema },
        },
      },
      ({ query }, reply) => {
        const { sport, date, overnight = isCurrentDate(date, clock.now()) } = query;
        const dates = overnight ? [date, addDays(date, -1)] : [date];
        const topics = dates.map((listedDate) => `scoreboard:${sport}:${listedDate}` as const);
        return cache.sendResponse(reply, topics, () =>
          loadScoreboardJson(
            database,
            query,
            overnight ? getOvernightStart(date, clock.now()) : null,
          ),
        );
      },
    );

    routes.get(
      "/games/dates",
      {
        config,
        schema: {
          summary: "List the dates that have games",
          tags,
          querystring: sportQuerySchema,
          response: { 200: gameDatesSchema },
        },
      },
      ({ query }, reply) =>
        cache.sendResponse(reply, [`schedule:${query.sport}`], async () => ({
          dates: await listGameDates(database, query.sport),
        })),
    );

    registerGameDetailRoute(routes, context);
  },
};

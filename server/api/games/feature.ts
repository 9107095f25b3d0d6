import { z } from "zod";

import { HOUR_MS } from "@chalkline/core/format/durations";
import { idParamsSchema, sportQuerySchema } from "@chalkline/core/schemas/common";
import { gameDetailSchema } from "@chalkline/core/schemas/gameDetail";
import {
  gameDatesSchema,
  scoreboardQuerySchema,
  scoreboardSchema,
} from "@chalkline/core/schemas/games";

import type { Feature } from "../../platform/feature";
import { loadGameDetail } from "./gameDetail";
import { listGameDates, loadScoreboardJson } from "./queries";

/** A date is current from its start in UTC until its end in the westernmost time zone. */
const CURRENT_DATE_DURATION_MS = 36 * HOUR_MS;

function isCurrentDate(date: string, now: Date): boolean {
  const elapsedMs = now.getTime() - Date.parse(date);
  return elapsedMs >= 0 && elapsedMs < CURRENT_DATE_DURATION_MS;
}

const tags = ["Games"];

export const gamesFeature: Feature = {
  registerRoutes(routes, { cache, clock, database }) {
    routes.get(
      "/games",
      {
        schema: {
          summary: "List one date's games, least recently updated first",
          tags,
          querystring: scoreboardQuerySchema.extend({
            overnight: z
              .stringbool()
              .optional()
              .describe("Adds the previous date's live games. The default is true for today."),
          }),
          response: { 200: scoreboardSchema },
        },
      },
      ({ query }, reply) =>
        cache.sendResponse(reply, [`scoreboard:${query.sport}:${query.date}`], () =>
          loadScoreboardJson(
            database,
            query,
            query.overnight ?? isCurrentDate(query.date, clock.now()),
          ),
        ),
    );

    routes.get(
      "/games/dates",
      {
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

    routes.get(
      "/games/:id",
      {
        schema: {
          summary: "Get a game with its box score, plays and recap",
          tags,
          params: idParamsSchema,
          response: { 200: gameDetailSchema },
        },
      },
      ({ params }, reply) =>
        cache.sendResponse(reply, [`game:${params.id}`, "verifications"], () =>
          loadGameDetail(database, params.id),
        ),
    );
  },
};

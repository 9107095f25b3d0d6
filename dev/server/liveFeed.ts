import { setTimeout } from "node:timers/promises";

import type { GameSnapshot } from "@chalkline/core/schemas/feed";

import { createFeedKey, revokeFeedKeys } from "../../server/ingest/sources/feed/feedKeys";
import type { DataContext } from "../../server/platform/context";
import type { StopFunction } from "../../server/platform/feature";
import type { RunningServer } from "../../server/startServer";
import { createCalendar } from "./sample/calendar";
import { generateDueSnapshots, SAMPLE_SOURCE_NAME } from "./sample/gamePlans";
import { loadLeagues, type SampleOptions } from "./sample/league";
import { PITCH_INTERVAL_MS } from "./sample/plannedGame";
import { loadPostseason, planPostseason } from "./sample/postseason";
import { seedSampleWorld } from "./sample/seedSampleWorld";

const GAMES_PER_REQUEST = 20;

type FeedServer = Pick<RunningServer, "url" | "context">;

async function postSnapshots(url: string, feedKey: string, games: GameSnapshot[]): Promise<void> {
  const response = await fetch(`${url}/feed/games`, {
    method: "POST",
    headers: { authorization: `Bearer ${feedKey}`, "content-type": "application/json" },
    body: JSON.stringify({ games }),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`POST /feed/games responded with ${response.status}: ${body}`);
}

async function loadSampleDay({ database, clock }: DataContext, options: SampleOptions) {
  const calendar = createCalendar(clock.now(), options.timeZone);
  const leagues = await loadLeagues(database, calendar, options);
  const postseasons = await Promise.all(leagues.map((league) => loadPostseason(database, league)));
  return { date: calendar.today, postseasons };
}

/**
 * Returns a function that posts the current state of today's games to the feed route, after
 * seeding again if the date has changed. The database must hold today's sample data.
 */
export async function createGamePoster({ url, context }: FeedServer, options: SampleOptions) {
  await revokeFeedKeys(context, SAMPLE_SOURCE_NAME);
  const feedKey = await createFeedKey(context, SAMPLE_SOURCE_NAME);
  let day = await loadSampleDay(context, options);

  return async function postLiveGames(): Promise<void> {
    if (createCalendar(context.clock.now(), options.timeZone).today !== day.date) {
      await seedSampleWorld(context, options);
      day = await loadSampleDay(context, options);
    }
    for (const postseason of day.postseasons) {
      const plan = planPostseason(postseason, context.clock.now());
      for await (const games of generateDueSnapshots(context.database, plan, GAMES_PER_REQUEST)) {
        await postSnapshots(url, feedKey, games);
      }
    }
  };
}

/** Posts the live games after every pitch. */
export async function startLiveFeed(
  server: FeedServer,
  options: SampleOptions,
): Promise<StopFunction> {
  const postLiveGames = await createGamePoster(server, options);
  const shutdown = new AbortController();

  async function runUntilStopped(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await setTimeout(PITCH_INTERVAL_MS, undefined, { signal: shutdown.signal });
        await postLiveGames();
      } catch (error) {
        if (!shutdown.signal.aborted)
          server.context.logger.warn({ err: error }, "A simulated post failed");
      }
    }
  }

  const running = runUntilStopped();
  return async () => {
    shutdown.abort();
    await running;
  };
}

import { setTimeout } from "node:timers/promises";

import { chunk } from "es-toolkit";

import type { GameSnapshot } from "@chalkline/core/schemas/feed";

import type { StopFunction } from "../../server/platform/feature";
import { createFeedKey, revokeFeedKeys } from "../../server/ingest/sources/feed/feedKeys";
import type { RunningServer } from "../../server/startServer";
import { createCalendar } from "./sample/calendar";
import { listDueSnapshots, SAMPLE_SOURCE_NAME } from "./sample/dueSnapshots";
import { loadLeagues, type SampleOptions } from "./sample/league";
import { PITCH_INTERVAL_MS } from "./sample/plannedGame";
import { seedSampleWorld } from "./sample/seedSampleWorld";

const GAMES_PER_REQUEST = 20;

type FeedTarget = Pick<RunningServer, "url" | "context"> & { feedKey: string };

async function postSnapshots({ url, feedKey }: FeedTarget, games: GameSnapshot[]): Promise<void> {
  const response = await fetch(`${url}/feed/games`, {
    method: "POST",
    headers: { authorization: `Bearer ${feedKey}`, "content-type": "application/json" },
    body: JSON.stringify({ games }),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`POST /feed/games answered ${response.status}: ${body}`);
}

/** Posts the current state of each of today's games that has changed to the feed route. */
export async function postLiveGames(
  target: FeedTarget,
  options: SampleOptions = {},
): Promise<void> {
  const { context } = target;
  for (const league of await loadLeagues(context, options)) {
    const snapshots = await listDueSnapshots(context.database, league, [league.today]);
    for (const games of chunk(snapshots, GAMES_PER_REQUEST)) await postSnapshots(target, games);
  }
}

/** Posts the live games after every pitch, and extends the sample data when the date changes. */
export async function startLiveFeed({ url, context }: RunningServer): Promise<StopFunction> {
  await revokeFeedKeys(context, SAMPLE_SOURCE_NAME);
  const target = { url, context, feedKey: await createFeedKey(context, SAMPLE_SOURCE_NAME) };
  const shutdown = new AbortController();
  const getToday = () => createCalendar(context.clock.now()).today;
  let seededDate = getToday();

  async function postNextPitch(): Promise<void> {
    await setTimeout(PITCH_INTERVAL_MS, undefined, { signal: shutdown.signal });
    const today = getToday();
    if (today !== seededDate) await seedSampleWorld(context);
    seededDate = today;
    await postLiveGames(target);
  }

  async function runUntilStopped(): Promise<void> {
    while (!shutdown.signal.aborted) {
      await postNextPitch().catch((error: unknown) => {
        if (!shutdown.signal.aborted)
          context.logger.warn({ err: error }, "A simulated post failed");
      });
    }
  }

  const running = runUntilStopped();
  return async () => {
    shutdown.abort();
    await running;
  };
}

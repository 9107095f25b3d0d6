import { addDays } from "@chalkline/core/format/dates";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@chalkline/core/format/durations";
import { getSeasonOfDate, SPORTS, type Sport } from "@chalkline/core/games/sports";

import { getScoreboardIntervalMs, POLL_INTERVAL_MS } from "./cadence";
import { countDaysApart, getScoreboardDate, listSeasonDates } from "./calendar";
import { listMissingLogoSlugs, pullLogo } from "./logos";
import { listDueGames } from "./pulledGames";
import { pullGameDetails } from "./pullGameDetails";
import { pullPoll } from "./pullPoll";
import { pullScoreboard } from "./pullScoreboard";
import type { PullContext } from "./source";
import { TASK_CONCURRENCY, type Task, type TaskLister } from "./taskRunner";

function listScoreboardTasks(context: PullContext, dates: string[], maxBackoffMs: number): Task[] {
  return dates.flatMap((date) =>
    SPORTS.map((sport) => ({
      key: `${sport} scoreboard of ${date}`,
      maxBackoffMs,
      async run() {
        const games = await pullScoreboard(context, sport, date);
        return getScoreboardIntervalMs(date, games, context.clock.now());
      },
    })),
  );
}

/** Yesterday's scoreboard holds the games that run past midnight. */
function listCurrentScoreboardTasks(context: PullContext): Task[] {
  const today = getScoreboardDate(context.clock.now());
  return listScoreboardTasks(context, [today, addDays(today, -1)], MINUTE_MS);
}

function listSeasonScoreboardTasks(context: PullContext): Task[] {
  const today = getScoreboardDate(context.clock.now());
  const dates = listSeasonDates(getSeasonOfDate(today)).toSorted(
    (first, second) => countDaysApart(first, today) - countDaysApart(second, today),
  );
  return listScoreboardTasks(context, dates, HOUR_MS);
}

function listPollTasks(context: PullContext, pollSlugs: Record<Sport, string>): Task[] {
  return SPORTS.map((sport) => ({
    key: `${sport} poll`,
    maxBackoffMs: POLL_INTERVAL_MS,
    run: () => pullPoll(context, sport, pollSlugs[sport]).then(() => POLL_INTERVAL_MS),
  }));
}

/** The database holds these tasks' due times and back-off, so that they survive a restart. */
async function listDetailsTasks(
  context: PullContext,
  filter: { isWatchedOnly: boolean },
): Promise<Task[]> {
  const query = { ...filter, now: context.clock.now(), limit: TASK_CONCURRENCY };
  const games = await listDueGames(context.database, query);
  return games.map((game) => ({
    key: `details of game ${game.sourceId}`,
    maxBackoffMs: 0,
    run: () => pullGameDetails(context, game).then(() => 0),
  }));
}

async function listLogoTasks(context: PullContext): Promise<Task[]> {
  const slugs = await listMissingLogoSlugs(context.database);
  return slugs.map((slug) => ({
    key: `logo of ${slug}`,
    maxBackoffMs: DAY_MS,
    run: () => pullLogo(context, slug).then((hasLogo) => (hasLogo ? 0 : DAY_MS)),
  }));
}

/** Everything that there is to pull, from the highest priority to the lowest. */
export function createTaskListers(
  context: PullContext,
  pollSlugs: Record<Sport, string>,
): TaskLister[] {
  return [
    () => listCurrentScoreboardTasks(context),
    () => listPollTasks(context, pollSlugs),
    () => listDetailsTasks(context, { isWatchedOnly: true }),
    () => listSeasonScoreboardTasks(context),
    () => listLogoTasks(context),
    () => listDetailsTasks(context, { isWatchedOnly: false }),
  ];
}

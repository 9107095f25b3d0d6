import { difference, filterAsync, sortBy } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@chalkline/core/format/durations";
import { getGameSeason } from "@chalkline/core/games/gameSeason";
import { SPORTS, type Sport } from "@chalkline/core/games/sports";

import { getScoreboardIntervalMs, RANKINGS_INTERVAL_MS } from "./cadence";
import { countDaysApart, getScoreboardDate, listSeasonDates } from "./calendar";
import { createImportedSeasonCheck } from "./importedSeasons";
import { listMissingLogos, pullLogo } from "./logos";
import { listDueGames, type DetailsPriority } from "./pulledGames";
import { pullGameDetails } from "./pullGameDetails";
import { pullPoll } from "./pullPoll";
import { pullPublishedRecords } from "./pullPublishedRecords";
import { pullScoreboard } from "./pullScoreboard";
import type { PullContext } from "./source";
import { TASK_CONCURRENCY, type GroupFilter, type Task, type TaskLister } from "./taskRunner";

function listScoreboardTasks(
  context: PullContext,
  kind: "scores" | "schedule",
  dates: string[],
): Task[] {
  return dates.flatMap((date) =>
    SPORTS.map((sport) => ({
      kind,
      sport,
      key: `${sport} scoreboard of ${date}`,
      maxBackoffMs: kind === "scores" ? MINUTE_MS : HOUR_MS,
      async run() {
        const games = await pullScoreboard(context, sport, date);
        return getScoreboardIntervalMs(date, games, context.clock.now());
      },
    })),
  );
}

/** Yesterday's scoreboard holds the games that run past midnight. */
function listCurrentDates(today: string): string[] {
  return [today, addDays(today, -1)];
}

function listScoresTasks(context: PullContext): Task[] {
  const today = getScoreboardDate(context.clock.now());
  return listScoreboardTasks(context, "scores", listCurrentDates(today));
}

/** From July on, the coming season is the current one. */
function getCurrentSeason({ clock }: PullContext): number {
  return getGameSeason({ date: getScoreboardDate(clock.now()) });
}

/** Lists the scoreboards of `season` other than the current ones, nearest first. */
function listScheduleTasks(context: PullContext, season: number): Task[] {
  const today = getScoreboardDate(context.clock.now());
  const days = difference(listSeasonDates(season), listCurrentDates(today)).map((date) => ({
    date,
    distance: countDaysApart(date, today),
  }));
  const dates = sortBy(days, ["distance"]).map(({ date }) => date);
  return listScoreboardTasks(context, "schedule", dates);
}

/** An imported season is left alone, because the source's faulty rows would be added to it. */
function createLastSeasonLister(context: PullContext): TaskLister {
  const isImportedSeason = createImportedSeasonCheck(context.database);
  return async () => {
    const season = getCurrentSeason(context) - 1;
    const sports = await filterAsync(
      SPORTS,
      async (sport) => !(await isImportedSeason({ sport, season })),
    );
    return listScheduleTasks(context, season).filter((task) => sports.includes(task.sport));
  };
}

function listRankingsTasks(
  kind: "poll" | "records",
  pullTable: (sport: Sport) => Promise<unknown>,
): Task[] {
  return SPORTS.map((sport) => ({
    kind,
    sport,
    key: `${sport} ${kind}`,
    maxBackoffMs: RANKINGS_INTERVAL_MS,
    run: () => pullTable(sport).then(() => RANKINGS_INTERVAL_MS),
  }));
}

/** The database holds these tasks' due times and back-off, so that they survive a restart. */
async function listDetailsTasks(
  context: PullContext,
  priority: DetailsPriority,
  canStart: GroupFilter,
): Promise<Task[]> {
  const games = await listDueGames(context.database, {
    priority,
    sports: SPORTS.filter((sport) => canStart({ kind: "details", sport })),
    now: context.clock.now(),
    limit: TASK_CONCURRENCY,
  });
  return games.map((game) => ({
    kind: "details",
    sport: game.scoreboardUpdate.sport,
    key: `details of game ${game.sourceId}`,
    maxBackoffMs: 0,
    run: () => pullGameDetails(context, game).then(() => 0),
  }));
}

async function listLogoTasks(context: PullContext): Promise<Task[]> {
  const logos = await listMissingLogos(context.database);
  return logos.map(({ sport, sourceSlug }) => ({
    kind: "logos",
    sport,
    key: `logo of ${sourceSlug}`,
    maxBackoffMs: DAY_MS,
    run: () => pullLogo(context, sourceSlug).then((hasLogo) => (hasLogo ? 0 : DAY_MS)),
  }));
}

/** Everything that there is to pull, from the highest priority to the lowest. */
export function createTaskListers(
  context: PullContext,
  pollSlugs: Record<Sport, string>,
): TaskLister[] {
  return [
    () => listScoresTasks(context),
    () => listRankingsTasks("poll", (sport) => pullPoll(context, sport, pollSlugs[sport])),
    (canStart) => listDetailsTasks(context, "watched", canStart),
    () => listRankingsTasks("records", (sport) => pullPublishedRecords(context, sport)),
    () => listScheduleTasks(context, getCurrentSeason(context)),
    (canStart) => listDetailsTasks(context, "recent", canStart),
    () => listLogoTasks(context),
    createLastSeasonLister(context),
    (canStart) => listDetailsTasks(context, "backfill", canStart),
  ];
}

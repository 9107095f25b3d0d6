import { difference, partition } from "es-toolkit";

import { findWinnerId } from "@chalkline/core/tournaments/bracketGames";

import { setStatedSites } from "../../../server/ingest/brackets/sites";
import type { DataContext } from "../../../server/platform/context";
import type { Database } from "../../../server/platform/database/schema";
import { runTransaction } from "../../../server/platform/database/transaction";
import { getPlanIds, loadSeasonFinals, storeGamePlan, type GamePlan } from "./gamePlans";
import type { League } from "./league";
import type { PlannedGame } from "./plannedGame";
import { rankTeams } from "./polls";
import { planRemainingSeries } from "./remainingSeries";
import { drawRegionals, FIELD_SIZE, playTournament } from "./tournament";

/** What follows a league's conference tournaments. */
export interface Postseason {
  /** The league with only the national field as its teams, in seeded order. */
  field: League;
  /** The games of the other teams. */
  remainingGames: PlannedGame[];
}

/** Selects the field from the stored results: each conference's champion, then the best others. */
export async function loadPostseason(database: Database, league: League): Promise<Postseason> {
  const finals = await loadSeasonFinals(database, league);
  const championIds = finals
    .filter(({ date }) => date === league.conferenceFinalDate)
    .map(findWinnerId);
  const rankedTeams = rankTeams(league.teams, finals);
  const [champions, candidates] = partition(rankedTeams, ({ id }) => championIds.includes(id));
  const excludedTeams = candidates.slice(FIELD_SIZE - champions.length);
  return {
    field: { ...league, teams: difference(rankedTeams, excludedTeams) },
    remainingGames: league.isCurrentSeason ? planRemainingSeries(league, excludedTeams) : [],
  };
}

/** Plans the games whose teams are decided at `now`. */
export function planPostseason({ field, remainingGames }: Postseason, now: Date): GamePlan {
  const league = { ...field, now };
  const { games } = playTournament(league, league.regionalDate);
  return { id: getPlanIds(league).tournament, league, games: [...games, ...remainingGames] };
}

/** States the regionals and their seeds, unless the season has a stated site. */
async function seedRegionals(context: DataContext, field: League): Promise<void> {
  const { sport, season } = field;
  const storedSite = await context.database
    .selectFrom("tournamentSites")
    .select("stage")
    .where((builder) => builder.and({ sport, season }))
    .executeTakeFirst();
  if (storedSite) return;
  const sites = drawRegionals(field).map(({ site }) => site);
  await runTransaction(context, (transaction) => setStatedSites(transaction, field, sites));
}

export async function seedPostseason(context: DataContext, league: League): Promise<void> {
  const postseason = await loadPostseason(context.database, league);
  await seedRegionals(context, postseason.field);
  await storeGamePlan(context, planPostseason(postseason, context.clock.now()));
}

import { compact, difference, maxBy, range } from "es-toolkit";

import type { Sport } from "../games/sports";
import { isAmongTeams, listTeamIds } from "../seasons/gameGroups";
import { listOpeners, type BracketGame } from "./bracketGames";
import { getFormat, OPENER_COUNT, WORLD_SERIES_TEAM_COUNT } from "./formats";
import { WORLD_SERIES_NAMES } from "./names";
import type { Entrant, SlotState } from "./playBracket";
import { findSeed } from "./progress";
import { resolveBracket } from "./resolveBracket";
import { createEntrant, type ResolvedSite, type TournamentInput } from "./resolvedSite";
import { buildSiteId } from "./siteIds";

const OPENS_ONE_POOL_A_DAY: Record<Sport, boolean> = { baseball: true, softball: false };
const LATER_OPENER_INDEXES = range(1, OPENER_COUNT);

interface Draw {
  entrants: (Entrant | null)[];
  areOpenersLinked: boolean;
}

/** The index of the opener that shares a pool with the first, going by the second round's games. */
function findPoolMateByGames(openerTeamIds: string[][], games: BracketGame[]): number | undefined {
  const findIndex = (teamId: string) => openerTeamIds.findIndex((ids) => ids.includes(teamId));
  const links = games
    .map(({ homeId, awayId }) => [findIndex(homeId), findIndex(awayId)])
    .filter((indexes) => !indexes.includes(-1) && indexes[0] !== indexes[1])
    .slice(0, OPENER_COUNT);
  const countLinksWithinPools = (mateIndex: number) =>
    links.filter((indexes) => indexes.includes(0) === indexes.includes(mateIndex)).length;
  return links.length > 0 ? maxBy(LATER_OPENER_INDEXES, countLinksWithinPools) : undefined;
}

function startsBefore(first: BracketGame, second: BracketGame): boolean {
  if (first.date !== second.date) return first.date < second.date;
  return (
    first.startTime !== null && second.startTime !== null && first.startTime < second.startTime
  );
}

/** Whether the dates and times alone show that the first two `openers` form a pool. */
function isFirstPoolScheduledFirst(openers: BracketGame[], sport: Sport): boolean {
  const firstDayOpeners = openers.filter(({ date }) => date === openers[0]?.date);
  if (OPENS_ONE_POOL_A_DAY[sport] && firstDayOpeners.length === 2) return true;
  const laterOpeners = openers.slice(2);
  return (
    openers.length === OPENER_COUNT &&
    openers
      .slice(0, 2)
      .every((opener) => laterOpeners.every((later) => startsBefore(opener, later)))
  );
}

function inferDraw(games: BracketGame[], qualifiedIds: string[], sport: Sport): Draw {
  const teamIds =
    qualifiedIds.length === WORLD_SERIES_TEAM_COUNT ? qualifiedIds : listTeamIds(games);
  const fieldGames = games.filter((game) => isAmongTeams(game, teamIds));
  const openers = listOpeners(fieldGames).slice(0, OPENER_COUNT);
  const openerTeamIds = openers.map(({ awayId, homeId }) => [awayId, homeId]);
  const remainingIds = difference(teamIds, openerTeamIds.flat());
  if (openers.length === OPENER_COUNT - 1 && remainingIds.length === 2)
    openerTeamIds.push(remainingIds.sort());

  const mateIndex =
    findPoolMateByGames(openerTeamIds, fieldGames) ??
    (isFirstPoolScheduledFirst(openers, sport) ? 1 : undefined);
  const openerOrder = new Set([0, mateIndex ?? 1, ...LATER_OPENER_INDEXES]);
  return {
    entrants: [...openerOrder]
      .flatMap((index): (string | null)[] => openerTeamIds[index] ?? [null, null])
      .map(createEntrant),
    areOpenersLinked: mateIndex !== undefined,
  };
}

function getStatedDraw({ field }: TournamentInput): Draw {
  const entrants = field.openers.flatMap(({ date, awayId, homeId }) =>
    [awayId, homeId].map((teamId) => ({ teamId, fromDate: date })),
  );
  return { entrants, areOpenersLinked: true };
}

function clearLaterRound(state: SlotState): SlotState {
  return state.matchup.round === 1 ? state : { ...state, teamIds: [null, null], clinchingIds: [] };
}

/** Returns `null` until an opener is listed or stated. */
export function resolveWorldSeries(
  input: TournamentInput,
  superRegionals: ResolvedSite[],
): ResolvedSite | null {
  const { sport, field } = input;
  const games = input.games.filter(({ stage }) => stage === "world_series");
  const qualifiedIds = compact(superRegionals.map(({ winnerId }) => winnerId));
  const { entrants, areOpenersLinked } =
    field.openers.length > 0 ? getStatedDraw(input) : inferDraw(games, qualifiedIds, sport);
  const teamIds = compact(entrants).map(({ teamId }) => teamId);
  if (teamIds.length === 0) return null;

  function findNationalSeed(teamId: string): number | null {
    const site = superRegionals.find(({ winnerId }) => winnerId === teamId);
    return findSeed(site, teamId);
  }
  const format = getFormat(sport, "world_series");
  const { slots, winnerId } = resolveBracket({ format, entrants, games });
  return {
    id: buildSiteId(input),
    stage: "world_series",
    name: WORLD_SERIES_NAMES[sport],
    teamIds,
    seeds: teamIds.map(findNationalSeed),
    nationalSeed: null,
    hostId: null,
    winnerId,
    regionalIds: [],
    format,
    slots: areOpenersLinked ? slots : slots.map(clearLaterRound),
    entrantLabels: entrants.map(() => "Super regional winner"),
    areOpenersLinked,
    openerDates: field.openers.map(({ date }) => date),
  };
}

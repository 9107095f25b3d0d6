import { compact, range, sortBy } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { buildTeamId } from "@chalkline/core/games/sports";
import type { NationalStage } from "@chalkline/core/games/stages";
import type { GameSnapshot } from "@chalkline/core/schemas/feed";
import { statedSiteSchema, type StatedSite } from "@chalkline/core/schemas/tournament";
import type { SlotGame } from "@chalkline/core/tournaments/bracketGames";
import {
  getFormat,
  REGIONAL_COUNT,
  REGIONAL_TEAM_COUNT,
  SEEDS_IN_OPENER_ORDER,
} from "@chalkline/core/tournaments/formats";
import { playBracket } from "@chalkline/core/tournaments/playBracket";
import { createEntrant } from "@chalkline/core/tournaments/resolvedSite";

import { getCyclicItem } from "../simulator/random";
import { buildStartTime, getMidnight } from "./calendar";
import type { League } from "./league";
import { buildCurrentSnapshot, buildParkName, planGame, type PlannedGame } from "./plannedGame";
import type { SampleTeam } from "./teams";

/** The day of its round on which each slot is played. */
export const SLOT_DAY_OFFSETS: Record<NationalStage, number[]> = {
  regional: [0, 0, 1, 1, 2, 2, 3],
  super_regional: [0, 1, 2],
  world_series: [0, 0, 1, 1, 2, 3, 2, 3, 4, 4, 5, 5, 6, 6, 7, 8, 9],
};
export const WORLD_SERIES_VENUES = { baseball: "Omaha, Neb.", softball: "Oklahoma City, Okla." };

const ROUND_DAY_OFFSETS = { regional: 0, super_regional: 7, world_series: 14 };
/** The super regionals, by index, in the order of the World Series openers. */
const WORLD_SERIES_DRAW = [7, 0, 4, 3, 6, 1, 5, 2];

type SiteTeams = (SampleTeam | undefined)[];

export function isFirstSlotOfDay(stage: NationalStage, slot: number): boolean {
  const dayOffsets = SLOT_DAY_OFFSETS[stage];
  return dayOffsets.indexOf(getCyclicItem(dayOffsets, slot - 1)) === slot - 1;
}

function convertToSlotGame(snapshot: GameSnapshot): SlotGame {
  const { sourceId, sport, date, home, away, status, homeRuns = null, awayRuns = null } = snapshot;
  return {
    id: sourceId,
    date,
    status,
    homeRuns,
    awayRuns,
    homeId: buildTeamId(sport, home),
    awayId: buildTeamId(sport, away),
  };
}

/** Plays one site up to `league.now`. Its strongest team hosts it, except in the World Series. */
function playSite(league: League, openingDate: string, stage: NationalStage, teams: SiteTeams) {
  const { sport, timeZone } = league;
  const host =
    stage === "world_series" ? undefined : league.teams.find((team) => teams.includes(team));
  const entrants = teams.map((team) => createEntrant(team?.id ?? null));
  const findTeam = (teamId: string | null) => teams.find((team) => team?.id === teamId);
  const games: PlannedGame[] = [];
  const snapshots: GameSnapshot[] = [];

  for (;;) {
    const playedGames = snapshots.map(convertToSlotGame);
    const { slots, winnerId } = playBracket(getFormat(sport, stage), entrants, playedGames);
    const next = slots.find(
      ({ game, necessity, teamIds }) =>
        !game && necessity === "required" && !teamIds.includes(null),
    );
    const [away, home] = next?.teamIds.map(findTeam) ?? [];
    if (!next || !away || !home) return { games, snapshots, winner: findTeam(winnerId) };

    const dayOffset =
      ROUND_DAY_OFFSETS[stage] + getCyclicItem(SLOT_DAY_OFFSETS[stage], next.slot - 1);
    const date = addDays(openingDate, dayOffset);
    const startHour = isFirstSlotOfDay(stage, next.slot) ? 14 : 19;
    const startTime = buildStartTime(getMidnight(date, timeZone), startHour * 60);
    const game: PlannedGame = {
      ...planGame(league, { home, away }, { date, gameNumber: 1, startTime }),
      venue: host ? buildParkName(sport, host) : WORLD_SERIES_VENUES[sport],
      stage,
      postseason: true,
    };
    games.push(game);
    snapshots.push(buildCurrentSnapshot(game, league));
  }
}

/** Deals the strongest 64 teams to the regionals, each in the order of its openers. */
function drawRegionals({ teams }: League): { teams: SampleTeam[]; site: StatedSite }[] {
  if (teams.length < REGIONAL_COUNT * REGIONAL_TEAM_COUNT)
    throw new RangeError(`league.teams has ${teams.length} teams; a tournament needs 64.`);
  return range(REGIONAL_COUNT).map((index) => {
    const getTeam = (seed: number) => getCyclicItem(teams, (seed - 1) * REGIONAL_COUNT + index);
    const siteTeams = SEEDS_IN_OPENER_ORDER.map(getTeam);
    const site = statedSiteSchema.parse({
      stage: "regional",
      teamIds: siteTeams.map(({ id }) => id),
      seeds: SEEDS_IN_OPENER_ORDER,
      nationalSeed: index + 1,
      hostId: getTeam(1).id,
    });
    return { teams: siteTeams, site };
  });
}

export interface SampleTournament {
  /** The regionals with their seeds, for `setStatedSites`. */
  sites: StatedSite[];
  /** Every game whose two teams are decided at `league.now`. */
  games: PlannedGame[];
  /** The state of each of `games` at `league.now`. */
  snapshots: GameSnapshot[];
}

/**
 * Plays a 64-team tournament up to `league.now`. The regionals open on `openingDate`, and the title
 * is decided within 23 days. The same teams and date always give the same results.
 */
export function playTournament(league: League, openingDate: string): SampleTournament {
  const draw = drawRegionals(league);
  const regionals = draw.map(({ teams }) => playSite(league, openingDate, "regional", teams));
  const superRegionals = range(REGIONAL_COUNT / 2).map((index) => {
    const teams = [regionals.at(-1 - index)?.winner, regionals[index]?.winner];
    const visitorFirst = sortBy(compact(teams), ["strength"]);
    return playSite(league, openingDate, "super_regional", visitorFirst);
  });
  const finalists = WORLD_SERIES_DRAW.map((index) => superRegionals[index]?.winner);
  const sites = [
    ...regionals,
    ...superRegionals,
    playSite(league, openingDate, "world_series", finalists),
  ];
  return {
    sites: draw.map(({ site }) => site),
    games: sites.flatMap(({ games }) => games),
    snapshots: sites.flatMap(({ snapshots }) => snapshots),
  };
}

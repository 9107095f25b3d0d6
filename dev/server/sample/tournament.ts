import { range } from "es-toolkit";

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
import { buildSpreadStartTime, buildStartTime } from "./calendar";
import type { League } from "./league";
import { buildCurrentSnapshot, buildParkName, planGame, type PlannedGame } from "./plannedGame";
import type { SampleTeam } from "./teams";

export const FIELD_SIZE = REGIONAL_COUNT * REGIONAL_TEAM_COUNT;

/** The day of its round on which each slot is played. */
const SLOT_DAY_OFFSETS: Record<NationalStage, number[]> = {
  regional: [0, 0, 1, 1, 2, 2, 3],
  super_regional: [0, 1, 2],
  world_series: [0, 0, 1, 1, 2, 3, 2, 3, 4, 4, 5, 5, 6, 6, 7, 8, 9],
};
const WORLD_SERIES_VENUES = { baseball: "Omaha, Neb.", softball: "Oklahoma City, Okla." };

const ROUND_DAY_OFFSETS = { regional: 0, super_regional: 7, world_series: 14 };
/** The super regionals, by index, in the order of the World Series openers. */
const WORLD_SERIES_DRAW = [7, 0, 4, 3, 6, 1, 5, 2];

const NETWORKS = ["ESPN", "ESPN2", "ESPNU", "ESPN+"];
/** Today's regionals play in groups of this many: each one's first game, then each one's second. */
const REGIONALS_PER_GROUP = 4;

interface SampleSite {
  stage: NationalStage;
  /** The site's index in its round. */
  index: number;
  teams: (SampleTeam | undefined)[];
}

function isFirstSlotOfDay(stage: NationalStage, slot: number): boolean {
  const dayOffsets = SLOT_DAY_OFFSETS[stage];
  return dayOffsets.indexOf(getCyclicItem(dayOffsets, slot - 1)) === slot - 1;
}

/** Today's regional games are spread over the day, so that one is live at any hour. */
function chooseStartTime(league: League, { stage, index }: SampleSite, slot: number, date: string) {
  const isFirstOfDay = isFirstSlotOfDay(stage, slot);
  if (stage !== "regional" || date !== league.today)
    return buildStartTime(league, date, (isFirstOfDay ? 14 : 19) * 60);

  const groupIndex = Math.floor(index / REGIONALS_PER_GROUP);
  const gameIndex = index + REGIONALS_PER_GROUP * (groupIndex + (isFirstOfDay ? 0 : 1));
  return buildSpreadStartTime(league, gameIndex / (2 * REGIONAL_COUNT));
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

/** Plays one site up to `league.now`. Its best team hosts it, except in the World Series. */
function playSite(league: League, openingDate: string, site: SampleSite) {
  const { sport } = league;
  const { stage, teams } = site;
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

    const dayIndex = getCyclicItem(SLOT_DAY_OFFSETS[stage], next.slot - 1);
    const date = addDays(openingDate, ROUND_DAY_OFFSETS[stage] + dayIndex);
    const startTime = chooseStartTime(league, site, next.slot, date);
    const slot = { label: `${stage}-${next.slot}`, date, startTime, rotationIndex: dayIndex };
    const game: PlannedGame = {
      ...planGame(league, { home, away }, slot),
      venue: host ? buildParkName(sport, host) : WORLD_SERIES_VENUES[sport],
      network: getCyclicItem(NETWORKS, site.index),
      stage,
      postseason: true,
      conferenceGame: false,
      coverage: league.isCurrentSeason || stage === "world_series" ? "full" : "box",
    };
    games.push(game);
    snapshots.push(buildCurrentSnapshot(game, league));
  }
}

/** Deals the best 64 teams to the regionals, each in the order of its openers. */
export function drawRegionals({ teams }: League): { teams: SampleTeam[]; site: StatedSite }[] {
  if (teams.length < FIELD_SIZE)
    throw new RangeError(`league.teams has ${teams.length} teams; a tournament needs 64.`);
  return range(REGIONAL_COUNT).map((index) => {
    // The best host gets the weakest team of each other seed.
    const getTeam = (seed: number) =>
      getCyclicItem(teams, seed === 1 ? index : seed * REGIONAL_COUNT - 1 - index);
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
 * is decided within 23 days. The same teams and season always give the same results.
 */
export function playTournament(league: League, openingDate: string): SampleTournament {
  const draw = drawRegionals(league);
  const regionals = draw.map(({ teams }, index) =>
    playSite(league, openingDate, { stage: "regional", index, teams }),
  );
  const superRegionals = range(REGIONAL_COUNT / 2).map((index) => {
    const winners = [regionals.at(-1 - index)?.winner, regionals[index]?.winner];
    const [host, visitor] = league.teams.filter((team) => winners.includes(team));
    return playSite(league, openingDate, {
      stage: "super_regional",
      index,
      teams: [visitor, host],
    });
  });
  const finalists = WORLD_SERIES_DRAW.map((index) => superRegionals[index]?.winner);
  const sites = [
    ...regionals,
    ...superRegionals,
    playSite(league, openingDate, { stage: "world_series", index: 0, teams: finalists }),
  ];
  return {
    sites: draw.map(({ site }) => site),
    games: sites.flatMap(({ games }) => games),
    snapshots: sites.flatMap(({ snapshots }) => snapshots),
  };
}

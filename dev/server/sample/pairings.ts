import { groupBy, range } from "es-toolkit";

import { createRandom, getCyclicItem, shuffleItems } from "../simulator/random";
import type { SampleTeam } from "./teams";

export interface Pairing {
  home: SampleTeam;
  away: SampleTeam;
}

export function isConferencePairing({ home, away }: Pairing): boolean {
  return home.conferenceId !== null && home.conferenceId === away.conferenceId;
}

/** Lists each conference's teams, in the order of `teams`. */
export function groupByConference(teams: SampleTeam[]): SampleTeam[][] {
  const members = teams.filter((team) => team.conferenceId !== null);
  return Object.values(groupBy(members, (team) => team.conferenceId ?? ""));
}

/** Pairs teams of different conferences. A team with no such opponent left does not play. */
export function pairAcrossConferences(teams: SampleTeam[], seed: string): Pairing[] {
  const unpairedTeams = shuffleItems(createRandom(seed), teams);
  const pairings: Pairing[] = [];
  for (let home = unpairedTeams.pop(); home; home = unpairedTeams.pop()) {
    const { conferenceId } = home;
    const away = unpairedTeams.find((team) => team.conferenceId !== conferenceId);
    if (!away) continue;
    unpairedTeams.splice(unpairedTeams.indexOf(away), 1);
    pairings.push({ home, away });
  }
  return pairings;
}

/** One round of a round robin, by the circle method. */
function pairRound(members: SampleTeam[], roundIndex: number): Pairing[] {
  const fixedCount = members.length % 2 === 0 ? 1 : 0;
  const rotatingTeams = members.slice(fixedCount);
  const circle = [
    ...members.slice(0, fixedCount),
    ...rotatingTeams.map((_, index) => getCyclicItem(rotatingTeams, index + roundIndex)),
  ];
  return range(Math.floor(circle.length / 2)).map((index) => {
    const first = getCyclicItem(circle, index);
    const second = getCyclicItem(circle, -1 - index);
    const isFirstAtHome = (index < fixedCount ? roundIndex : index) % 2 === 0;
    return isFirstAtHome ? { home: first, away: second } : { home: second, away: first };
  });
}

/** Pairs conference mates who met in no earlier round. Those with a bye meet each other. */
export function pairWithinConferences(
  teams: SampleTeam[],
  seed: string,
  roundIndex: number,
): Pairing[] {
  const conferences = groupByConference(shuffleItems(createRandom(seed), teams));
  const pairings = conferences.flatMap((members) => pairRound(members, roundIndex));
  const pairedTeams = new Set(pairings.flatMap(({ home, away }) => [home, away]));
  const byeTeams = teams.filter((team) => !pairedTeams.has(team));
  const roundSeed = `${seed}:${roundIndex}`;
  return shuffleItems(createRandom(roundSeed), [
    ...pairings,
    ...pairAcrossConferences(byeTeams, roundSeed),
  ]);
}

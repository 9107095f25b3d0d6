import { crc32 } from "node:zlib";

import { fakerEN_US as faker } from "@faker-js/faker";
import { countBy } from "es-toolkit";

import type { Sport } from "@chalkline/core/games/sports";

import { createRandom, getCyclicItem, shuffleItems } from "./random";

export interface SimulatedPlayer {
  playerSourceId: string;
  name: string;
  /** The name in play text: "J. Doe". */
  shortName: string;
  number: string;
  position: string;
  classYear: string;
  /** From -0.5 to 0.5. */
  skill: number;
}

const FIELD_POSITIONS = ["CF", "SS", "1B", "RF", "3B", "LF", "C", "2B"];
const BACKUP_POSITIONS = ["C", "2B", "LF"];

export const LINEUP_POSITIONS: Record<Sport, string[]> = {
  baseball: FIELD_POSITIONS.toSpliced(3, 0, "DH"),
  softball: FIELD_POSITIONS.toSpliced(3, 0, "DP"),
};

const PITCHER_COUNTS: Record<Sport, number> = { baseball: 8, softball: 4 };
const CLASS_YEARS = ["Fr.", "So.", "Jr.", "Sr."];
const JERSEY_NUMBERS = Array.from({ length: 45 }, (_, index) => String(index + 1));

const rosterCache = new Map<string, SimulatedPlayer[]>();

/** Each roster slot keeps its player for four seasons, so that careers span seasons. */
function createRoster(sport: Sport, slug: string, season: number): SimulatedPlayer[] {
  const random = createRandom(`roster:${sport}:${slug}`);
  const numbers = shuffleItems(random, JERSEY_NUMBERS);
  const pitcherPositions = Array.from({ length: PITCHER_COUNTS[sport] }, () => "P");
  const positions = [...LINEUP_POSITIONS[sport], ...BACKUP_POSITIONS, ...pitcherPositions];

  const players = positions.map((position, slotIndex) => {
    const classIndex = (season + Math.floor(random() * CLASS_YEARS.length)) % CLASS_YEARS.length;
    const playerSourceId = `${sport}-${slug}-${season - classIndex}-${slotIndex}`;
    faker.seed(crc32(playerSourceId));
    const firstName = faker.person.firstName(sport === "baseball" ? "male" : "female");
    const lastName = faker.person.lastName();
    return {
      playerSourceId,
      name: `${firstName} ${lastName}`,
      shortName: `${firstName.charAt(0)}. ${lastName}`,
      number: getCyclicItem(numbers, slotIndex),
      position,
      classYear: getCyclicItem(CLASS_YEARS, classIndex),
      skill: faker.number.float({ min: -0.5, max: 0.5 }),
    };
  });
  const nameCounts = countBy(players, ({ shortName }) => shortName);
  return players.map((player) =>
    nameCounts[player.shortName] === 1 ? player : { ...player, shortName: player.name },
  );
}

/** Returns the invented players of the team `slug`: starters, then backups, then pitchers. */
export function getRoster(sport: Sport, slug: string, season: number): SimulatedPlayer[] {
  const key = `${sport}:${slug}:${season}`;
  const roster = rosterCache.get(key) ?? createRoster(sport, slug, season);
  rosterCache.set(key, roster);
  return roster;
}

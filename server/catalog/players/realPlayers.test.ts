import { groupBy, uniq } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { readKansasBoxScores, readSharedRows } from "../../../test/support/realPlayers";
import { hasSharedFiles } from "../../../test/support/sharedFiles";
import { PlayerRegistry } from "./playerRegistry";

function buildRoster(slug) {
  return { teamId: `softball-${slug}`, season: 2026, source: { kind: "pulled", name: "test" } };
}

/** Returns "slug name" for each player with a line, in alphabetical order. */
function listPlayers(boxScores) {
  const registry = new PlayerRegistry();
  const slugsByPlayer = new Map();
  for (const { slug, roster, lines } of boxScores) {
    registry.registerRoster(buildRoster(slug), roster);
    for (const lineup of Object.values(groupBy(lines, (line) => line.type))) {
      for (const player of registry.registerLineup(buildRoster(slug), lineup))
        slugsByPlayer.set(player, slug);
    }
  }
  return [...slugsByPlayer].map(([player, slug]) => `${slug} ${player.name}`).sort();
}

describe.skipIf(!hasSharedFiles)("real players", () => {
  test("Kansas's box scores give the players of its roster, each under a whole name", () => {
    const players = listPlayers(readKansasBoxScores().filter(({ slug }) => slug === "kansas"));
    expect(players).toHaveLength(26);
    expect(players.filter((player) => !/^kansas \w{3,} \w{4,}$/.test(player))).toEqual([]);
  });

  test("any order of the box scores gives the same players, with the same names", () => {
    const boxScores = readKansasBoxScores();
    const expected = listPlayers(boxScores);
    const orders = fc.shuffledSubarray(boxScores, { minLength: boxScores.length });
    for (const order of fc.sample(orders, 10)) expect(listPlayers(order)).toEqual(expected);
  });

  test("without their ids, the 2025 baseball rosters join only three respellings", () => {
    const registry = new PlayerRegistry();
    const rows = readSharedRows("season-2025", "baseball", "rosters.csv");
    const players = rows.flatMap(({ team, name, number }) =>
      registry.registerLineup(buildRoster(team), [{ name, number }]),
    );
    expect(rows.length - uniq(players).length).toBe(3);
  });
});

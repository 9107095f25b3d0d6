import { expect, test } from "vitest";

import { GameBatch } from "./gameBatch";

function buildUpdate(index) {
  return {
    source: { name: "test", kind: "pushed" },
    sourceId: String(index),
    sport: "baseball",
    date: "2025-03-01",
    homeId: "baseball-texas",
    awayId: `baseball-opponent-${index}`,
    status: "live",
    updatedAt: "2025-03-01T20:00:00Z",
  };
}

test("an update reads no game of another matchup", () => {
  const batch = new GameBatch([], [], new Date("2025-03-01T20:00:00Z"));
  const { game } = batch.applyUpdate(buildUpdate(0));
  let readCount = 0;
  for (const [name, value] of Object.entries(game)) {
    Object.defineProperty(game, name, {
      get() {
        readCount++;
        return value;
      },
    });
  }

  expect(batch.applyUpdate(buildUpdate(1)).rejection).toBeNull();
  expect(readCount).toBe(0);
});

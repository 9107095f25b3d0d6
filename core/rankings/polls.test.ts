import { expect, test } from "vitest";

import { calculatePollRankings } from "./polls";

function buildPoll(name, date, rank) {
  return { name, date, ranks: [{ teamId: "a", rank }] };
}

test("weeks are counted from the first poll, skipped weeks included", () => {
  const polls = [buildPoll("Media", "2025-03-17", 1), buildPoll("Media", "2025-03-03", 4)];
  expect(calculatePollRankings(polls)).toMatchObject([
    { week: 3, rank: 1, prevRank: 4 },
    { week: 1, rank: 4, prevRank: null },
  ]);
});

test("movement ignores a poll of another name", () => {
  const polls = [buildPoll("Media", "2025-03-10", 1), buildPoll("Coaches", "2025-03-03", 4)];
  expect(calculatePollRankings(polls)[0].prevRank).toBeNull();
});

test("movement ignores a poll of the same week", () => {
  const polls = [
    buildPoll("Media", "2025-03-11", 1),
    buildPoll("Media", "2025-03-10", 1),
    buildPoll("MEDIA", "2025-03-03", 4),
  ];
  expect(calculatePollRankings(polls)[0].prevRank).toBe(4);
});

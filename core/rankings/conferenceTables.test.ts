import { expect, it } from "vitest";

import { buildConferenceTables, chooseConferenceTable } from "./conferenceTables";

const POWER_RANKS = { duke: 20, lsu: 2, "oregon-st": 1 };
const tables = buildConferenceTables(
  [
    { teamId: "duke", conferenceId: "acc" },
    { teamId: "lsu", conferenceId: "sec" },
    { teamId: "oregon-st", conferenceId: null },
  ],
  {
    sport: "baseball",
    conferences: ["acc", "pac-12", "sec"].map((id) => ({ id, name: id })),
    getTeam: (teamId) => ({ pollRank: null, powerRank: POWER_RANKS[teamId] }),
  },
);

it("lists the conferences that have teams by strength, then the independents", () => {
  expect(tables.map(({ id }) => id)).toEqual(["sec", "acc", "independents"]);
});

it("prefers the selected conference to a followed team's", () => {
  expect(chooseConferenceTable(tables, "independents", new Set(["duke"])).id).toBe("independents");
});

it("falls back on a followed team's conference", () => {
  expect(chooseConferenceTable(tables, "pac-12", new Set(["duke"])).id).toBe("acc");
});

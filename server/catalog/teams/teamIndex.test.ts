import { expect, test } from "vitest";

import { listTeams } from "../../migrations/001-schools/listTeams";
import { TeamIndex } from "./teamIndex";

const index = new TeamIndex(listTeams().map((team) => ({ ...team, divisionOne: true })));

test.each([
  ["N.C. State", "north-carolina-st"],
  ["Miami (Fla.)", "miami-fl"],
  ["Miami (Ohio)", "miami-oh"],
  ["Miami University", "miami-oh"],
  ["University of Miami", "miami-fl"],
  ["Texas A & M", "texas-am"],
  ["Okla. State", "oklahoma-st"],
  ["St. Mary's (Calif.)", "st-marys-ca"],
  ["The Ohio State University", "ohio-st"],
  ["No. 9 Arizona", "arizona"],
  ["#12/14 Utah", "utah"],
  ["(2) Houston", "houston"],
  ["Kansas State (DH)", "kansas-st"],
])("%j is %s", (name, slug) => {
  expect(index.findTeams("baseball", name)).toMatchObject([{ slug }]);
});

test.each(["FLA", "WSU", "Vols", "Cornell College", "Washington University", "St. Thomas (Fla.)"])(
  "%j is no Division I team",
  (name) => {
    expect(index.findTeams("baseball", name)).toEqual([]);
  },
);

import { expect, test } from "vitest";

import { listTeams } from "../../server/migrations/001-schools/listTeams";
import { searchConferences } from "./conferenceSearch";
import { searchTeams } from "./teamSearch";

const TEAMS = listTeams().map((team) => ({ ...team, divisionOne: true }));
const CONFERENCES = [...new Set(TEAMS.map((team) => team.conference_name))].map((name) => ({
  name,
}));

test.each([
  ["Vols", "tennessee"],
  ["Vandy", "vanderbilt"],
  ["hogs", "arkansas"],
  ["razorbacks", "arkansas"],
  ["tarheels", "north-carolina"],
  ["North Carolina State", "north-carolina-st"],
  ["N.C. State", "north-carolina-st"],
  ["UNC", "north-carolina"],
  ["Texas A & M", "texas-am"],
  ["texas a and m", "texas-am"],
  ["  TEXAS ", "texas"],
  ["University of Texas", "texas"],
  ["Dallas Baptist", "dallas-baptist"],
  ["Louisiana State", "lsu"],
  ["florida sta", "florida-st"],
  ["saint johns", "st-johns-ny"],
  ["Miami (Fla.)", "miami-fl"],
  ["Miami University", "miami-oh"],
  ["UF", "florida"],
  ["ole miss", "ole-miss"],
])("%j finds %s first", (searchText, slug) => {
  expect(searchTeams(TEAMS, searchText)[0].slug).toBe(slug);
});

test("each team's own name finds it first", () => {
  const baseballTeams = TEAMS.filter((team) => team.sport === "baseball");
  expect(baseballTeams.filter((team) => searchTeams(baseballTeams, team.name)[0] !== team)).toEqual(
    [],
  );
});

test("a sport in the text selects that sport's team", () => {
  expect(searchTeams(TEAMS, "ole miss softball")).toMatchObject([{ id: "softball-ole-miss" }]);
});

test.each([
  ["big 10", "Big Ten"],
  ["big12", "Big 12"],
  ["Southeastern Conference", "SEC"],
  ["sec", "SEC"],
  ["a10", "Atlantic 10"],
  ["C-USA", "CUSA"],
  ["Patriot League", "Patriot"],
])("%j finds the conference %s first", (searchText, name) => {
  expect(searchConferences(CONFERENCES, searchText)[0].name).toBe(name);
});

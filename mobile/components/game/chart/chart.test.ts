import { THEMES } from "@/constants/theme";
import { parseColor } from "@/utils/color";

import { splitCurve } from "./probabilityPoints";
import { chooseSideColors } from "./sideColors";

test("the curve changes sides where it crosses 50%", () => {
  const points = [
    { time: 0, homeWinProbability: 0.75 },
    { time: 3, homeWinProbability: 0 },
  ];
  const crossing = { time: 1, homeWinProbability: 0.5 };
  expect(splitCurve(points)).toEqual([
    { side: "home", points: [points[0], crossing] },
    { side: "away", points: [crossing, points[1]] },
  ]);
});

test("a visitor whose colour is like the host's gets its second colour", () => {
  const home = { primaryColor: "#9E1B32", secondaryColor: null };
  const away = { primaryColor: "#BA0C2F", secondaryColor: "#000000" };
  expect(chooseSideColors({ home, away }, THEMES.light)).toEqual({
    home: "#9E1B32",
    away: "#000000",
  });
});

test("navy gives way on a dark card", () => {
  const team = { primaryColor: "#0C2340", secondaryColor: "#E87722" };
  expect(chooseSideColors({ home: team, away: team }, THEMES.dark).home).toBe("#E87722");
});

test("a team whose only colour is navy gets a lighter blue on a dark card", () => {
  const team = { primaryColor: "#002D72", secondaryColor: null };
  const [red, , blue] = parseColor(chooseSideColors({ home: team, away: team }, THEMES.dark).home);
  expect(blue - red).toBeGreaterThan(50);
});

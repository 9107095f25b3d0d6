import { readdirSync } from "node:fs";
import { join } from "node:path";

import { getStateFromPath } from "@react-navigation/native";

import { getScreenComponent } from "./getScreenComponent";
import { linking } from "./linking";
import { STACK_SCREENS, TAB_SCREENS } from "./screenRegistry";

const registeredFiles = Object.values({ ...TAB_SCREENS, ...STACK_SCREENS }).map(({ file }) => file);

test("every screen file has exactly one entry", () => {
  const screenFiles = readdirSync(join(__dirname, "../screens"), { recursive: true })
    .filter((path) => path.endsWith("Screen.tsx"))
    .map((path) => path.replace(".tsx", ""));
  expect([...registeredFiles].sort()).toEqual(screenFiles.sort());
});

test.each(registeredFiles)("%s exports its component", (file) => {
  expect(getScreenComponent(file)).toEqual(expect.any(Function));
});

test("an address opens its screen with parsed params", () => {
  const { routes } = getStateFromPath("app/teams/baseball-lsu?season=2025", linking.config);
  expect(routes.at(-1)).toMatchObject({
    name: "Team",
    params: { teamId: "baseball-lsu", season: 2025 },
  });
});

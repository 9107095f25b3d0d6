import { expect, test } from "vitest";

import { buildLine, readLastEvent } from "../../../test/support/scorebook";
import { describePlays } from "./describePlays";
import { findPlayBadge } from "./playBadge";

const ON_FIRST = ["Roe walked."];
const LOADED = ["Moe walked.", "Poe walked.", "Roe walked."];

const joinSpans = (spans) => spans.map(({ text }) => text).join("");

test.each([
  [[], "Doe grounded out to p (3-2 BBKSFB).", "OUT", "Doe grounded out to the pitcher."],
  [[], "Doe,Jo flied out to lf (0-0).", "OUT", "Jo Doe flied out to left field."],
  [[], "Doe singled to catcher, bunt.", "1B", "Doe bunted for a single to the catcher."],
  [
    [],
    "Doe struck out swinging, reached first on a wild pitch.",
    "K",
    "Doe struck out swinging but reached first on a wild pitch.",
  ],
  [
    ON_FIRST,
    "Doe grounded into double play ss to 2b to 1b; Roe out on the play.",
    "DP",
    "Doe grounded into a double play, shortstop to second to first; Roe was out on the play.",
  ],
  [
    ON_FIRST,
    "Doe reached on a throwing error by p, SAC, bunt3a Roe scored on the error, unearned.",
    "SAC",
    "Doe reached on an error by the pitcher after a sacrifice bunt; Roe scored on the error.",
  ],
  [
    ON_FIRST,
    "Roe out at second c to ss, caught stealing.",
    "CS",
    "Roe was caught stealing second.",
  ],
  [
    ON_FIRST,
    "Doe doubled down the rf line; Roe advanced to third, out at home rf to c.",
    "2B",
    "Doe doubled down the right field line; Roe was out at home.",
  ],
  [
    LOADED,
    "Doe singled, 2 RBI; Roe advanced to third; Poe scored; Moe scored.",
    "1B",
    "Doe singled; Poe and Moe scored; Roe advanced to third.",
  ],
  [
    LOADED,
    "Doe homered to cf, 4RBI; Roe scored; Poe scored; Moe scored.",
    "HR",
    "Doe hit a grand slam to center field; Roe, Poe and Moe scored.",
  ],
  [[], "Coe to p for Loe.", null, "Coe came in to pitch for Loe."],
  [[], "Coe to lf for Loe.", null, "Coe replaced Loe in left field."],
  [[], "/ for Loe.", null, "Loe left the lineup."],
  [[], "Doe blooped one to ss (1-0 B).", null, "Doe blooped one to shortstop."],
])("after %j, %s", (earlierPlays, text, expectedBadge, expectedText) => {
  const event = readLastEvent([...earlierPlays, text]);
  expect([findPlayBadge(event), joinSpans(describePlays([{ ...event, text }])[0])]).toEqual([
    expectedBadge,
    expectedText,
  ]);
});

test("a known player gets her full name and a link", () => {
  const text = "DOE, J. walked.";
  const event = readLastEvent([text], {
    box: [buildLine("away", "bat", "Jo Doe", {}, { playerId: "7" })],
  });
  expect(describePlays([{ ...event, text }])[0]).toEqual([
    { text: "Jo Doe", target: { type: "player", id: "7" } },
    { text: " walked." },
  ]);
});

test.each([
  ["Ty Poe", "Ty Poe doubled; Roe scored."],
  ["Ty Roe", "Ty Roe doubled; Al Roe scored."],
])(
  "with %s at bat, a runner goes by surname only if it is his alone",
  (batterName, expectedText) => {
    const text = `${batterName} doubled; Al Roe scored.`;
    const box = ["Al Roe", batterName].map((name) => buildLine("away", "bat", name));
    const event = readLastEvent(["Al Roe walked.", text], { box });
    expect(joinSpans(describePlays([{ ...event, text }])[0])).toBe(expectedText);
  },
);

import { afterEach, expect, test, vi } from "vitest";

import { buildCorrection, gameFormSchema } from "./gameCorrectionForm";

const INITIAL_VALUES = {
  status: "live",
  awayRuns: "1",
  homeRuns: "2",
  inning: "",
  date: "2025-03-01",
  time: "13:00",
  stage: null,
  neutral: false,
  conferenceGame: null,
};

function buildEditedCorrection(edits) {
  return buildCorrection(INITIAL_VALUES, { ...INITIAL_VALUES, ...edits });
}

afterEach(() => vi.unstubAllEnvs());

test("overrides only the changed field", () => {
  expect(buildEditedCorrection({ neutral: true })).toEqual({ neutral: true });
});

test("leaves the other team's runs to the feed", () => {
  expect(buildEditedCorrection({ homeRuns: "0" })).toEqual({ homeRuns: 0 });
});

test("overrides the whole score of a game that is made final", () => {
  expect(buildEditedCorrection({ status: "final" })).toEqual({
    status: "final",
    awayRuns: 1,
    homeRuns: 2,
  });
});

test("states a final's innings", () => {
  expect(buildEditedCorrection({ status: "final", inning: "7" }).inning).toBe(7);
});

test("sets a label back to automatic", () => {
  expect(buildEditedCorrection({ neutral: null })).toEqual({ neutral: null });
});

test("overrides no score for a game that is called off", () => {
  expect(buildEditedCorrection({ status: "cancelled", homeRuns: "5" })).toEqual({
    status: "cancelled",
  });
});

test("makes a cleared start unknown", () => {
  expect(buildEditedCorrection({ time: "" })).toEqual({ startTime: null });
});

test("moves the start with the date", () => {
  vi.stubEnv("TZ", "America/Chicago");
  expect(buildEditedCorrection({ date: "2025-03-02" })).toEqual({
    date: "2025-03-02",
    startTime: "2025-03-02T19:00:00.000Z",
  });
});

test("reads a time after the admin's midnight as the night of the venue's date", () => {
  vi.stubEnv("TZ", "America/New_York");
  expect(buildEditedCorrection({ time: "00:35" })).toEqual({
    startTime: "2025-03-02T05:35:00.000Z",
  });
});

test.each(["", "-1", "2.5", "200"])("rejects a final with the runs %j", (homeRuns) => {
  const { error } = gameFormSchema.safeParse({ ...INITIAL_VALUES, status: "final", homeRuns });
  expect(error.issues).toMatchObject([{ path: ["homeRuns"] }]);
});

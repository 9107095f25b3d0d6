import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import { planNotices } from "./planNotices";
import { listReadProblems } from "./problems";

const getTime = (minute) => new Date(Date.UTC(2025, 2, 1, 20) + minute * MINUTE_MS);
const buildFailure = (key) => ({ key, sourceKey: key, isConfirmed: true });

function buildSilentGame(key, sourceKey, lastChangeMinute) {
  const silentSince = getTime(lastChangeMinute).toISOString();
  return { key, sourceKey, causeKey: sourceKey, silentSince, isConfirmed: true };
}

/** Checks every 15 s for two hours. Returns the kind and the incidents' keys of each mail. */
function listMails(listProblems) {
  const mails = [];
  const lastSentAt = {};
  let incidents = [];
  for (let minute = 0; minute < 120; minute += 0.25) {
    const plan = planNotices(incidents, listProblems(minute), lastSentAt, getTime(minute));
    incidents = plan.incidents;
    for (const kind of ["problem", "recovery"].filter((name) => plan[name].length > 0)) {
      lastSentAt[kind] = getTime(minute).toISOString();
      mails.push({ kind, keys: plan[kind].map(({ key }) => key) });
    }
  }
  return mails;
}

/** 200 games that last changed in the eight minutes before minute 0, and change again at minute 60. */
function listStoppedGames(minute, getSourceKey) {
  return range(200)
    .filter((index) => minute + index / 25 > 10 && minute < 60)
    .map((index) => buildSilentGame(`game ${index}`, getSourceKey(index), -index / 25));
}

test("a provider that stops during 200 games causes two mails", () => {
  const mails = listMails((minute) => listStoppedGames(minute, () => "provider"));
  expect(mails.map(({ kind }) => kind)).toEqual(["problem", "recovery"]);
});

test("200 press boxes that stop together cause one mail in five minutes", () => {
  const mails = listMails((minute) => listStoppedGames(minute, (index) => `school ${index}`));
  expect(mails.map(({ kind }) => kind)).toEqual(["problem", "problem", "problem", "recovery"]);
});

test("a failing source's silent games cause no further mail", () => {
  const mails = listMails((minute) =>
    minute < 60 ? [buildFailure("provider"), ...listStoppedGames(minute, () => "provider")] : [],
  );
  expect(mails).toEqual([
    { kind: "problem", keys: ["provider"] },
    { kind: "recovery", keys: ["provider"] },
  ]);
});

test("a game that stays silent does not hide a later one of its source", () => {
  const games = [
    buildSilentGame("early", "provider", -10),
    buildSilentGame("late", "provider", 30),
  ];
  const mails = listMails((minute) => (minute < 40 ? games.slice(0, 1) : games));
  expect(mails.map(({ keys }) => keys)).toEqual([["early"], ["late"]]);
});

test("one success among failures is no recovery", () => {
  const mails = listMails((minute) => (minute % 5 < 4 ? [buildFailure("scores")] : []));
  expect(mails.map(({ kind }) => kind)).toEqual(["problem"]);
});

test("a poll that awaits its retry after an outage of the national feed causes no mail", () => {
  const buildRead = (kind, lastErrorMinute) => ({
    sport: "baseball",
    kind,
    state: "failing",
    failingSince: getTime(0).toISOString(),
    lastErrorAt: getTime(lastErrorMinute).toISOString(),
  });
  const mails = listMails((minute) => {
    const reads =
      minute < 30
        ? [buildRead("scores", minute), buildRead("poll", minute)]
        : [buildRead("poll", 30)];
    return listReadProblems(reads, getTime(minute));
  });
  expect(mails.flatMap(({ keys }) => keys)).toEqual(Array(2).fill("read:baseball:scores"));
});

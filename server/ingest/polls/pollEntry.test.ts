import { beforeEach, expect, test } from "vitest";

import { importContents } from "../../../test/support/imports";
import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";
import { selectPollRank } from "../../derived/rankings/queries";
import { runTransaction } from "../../platform/database/transaction";
import { storePoll } from "./storePoll";

let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

async function postPoll(date, text, { path = "/admin/polls", ...fields } = {}) {
  const { token } = await server.createSession("admin@example.com", "admin");
  return server.request("POST", path, {
    token,
    body: { sport: "baseball", name: "Media", date, text, ...fields },
  });
}

const getPoll = () => server.getJson("/rankings?sport=baseball&system=poll");

test("a pasted poll is served with its name, date and tied ranks", async () => {
  await postPoll("2025-03-03", "1. LSU (12)\nT2 Texas A&M\nT2 Arkansas");
  expect(await getPoll()).toMatchObject({
    pollName: "Media",
    date: "2025-03-03",
    rankings: [
      { teamId: "baseball-lsu", rank: 1, rating: null },
      { teamId: "baseball-arkansas", rank: 2 },
      { teamId: "baseball-texas-am", rank: 2 },
    ],
  });
});

test("entering an earlier week afterwards gives the latest poll its movement", async () => {
  await postPoll("2025-03-10", "1 LSU\n2 Rice");
  await getPoll();
  await postPoll("2025-03-03", "4 LSU");
  expect(await getPoll()).toMatchObject({
    hasPreviousWeek: true,
    rankings: [
      { week: 2, rank: 1, prevRank: 4 },
      { week: 2, rank: 2, prevRank: null },
    ],
  });
});

test("entering a date again replaces its poll", async () => {
  await postPoll("2025-03-03", "1 LSU\n2 Rice");
  await postPoll("2025-03-03", "1 Texas");
  expect((await getPoll()).rankings).toMatchObject([{ teamId: "baseball-texas" }]);
});

test.each([{ replace: false }, { name: "Coaches" }])(
  "a poll with %j does not replace its date's poll",
  async (fields) => {
    await postPoll("2025-03-03", "1 LSU");
    expect(await postPoll("2025-03-03", "1 Texas", fields)).toMatchObject({
      status: 409,
      body: {
        error: { code: "poll_exists", message: "Media is already published for March 3, 2025." },
      },
    });
  },
);

test("a poll of another name replaces its date's poll on request", async () => {
  await postPoll("2025-03-03", "1 LSU");
  await postPoll("2025-03-03", "1 Texas", { name: "Coaches", replace: true });
  expect((await getPoll()).pollName).toBe("Coaches");
});

test.each(["feed", "import"])("the %s does not replace an admin's poll", async (origin) => {
  await postPoll("2025-03-03", "1 LSU");
  const poll = {
    sport: "baseball",
    name: "Media",
    date: "2025-03-03",
    ranks: [{ teamId: "baseball-rice", rank: 1 }],
  };
  await runTransaction(server.context, (transaction) => storePoll(transaction, poll, origin));
  expect((await getPoll()).rankings).toMatchObject([{ teamId: "baseball-lsu" }]);
});

test("the team directory has ranks from the latest poll only", async () => {
  await postPoll("2025-03-03", "1 LSU");
  await postPoll("2025-03-10", "3 Rice");
  const { teams } = await server.getJson("/teams?sport=baseball");
  expect(teams.filter(({ pollRank }) => pollRank)).toMatchObject([{ name: "Rice", pollRank: 3 }]);
});

test.each([
  ["2025-03-03", "1 LSU\n2 Tenessee", 'Line 2: No baseball team is called "Tenessee".'],
  ["2025-03-03", "Top 25", "No line names a team."],
  ["2099-03-03", "1 LSU", "A poll's date can't be in the future."],
])("the poll of %s, %j, is rejected whole", async (date, text, message) => {
  expect(await postPoll(date, text)).toMatchObject({ status: 400, body: { error: { message } } });
  expect((await getPoll()).rankings).toEqual([]);
});

test("a preview reads the lines without storing them", async () => {
  const { body } = await postPoll("2025-03-03", "1 Mississippi", { path: "/admin/polls/preview" });
  expect(body.lines).toMatchObject([{ status: "ranked", teamId: "baseball-ole-miss" }]);
  expect((await getPoll()).rankings).toEqual([]);
});

test("a team's rank on a game's date comes from the poll that was then current", async () => {
  await postPoll("2025-03-03", "5 Texas");
  await postPoll("2025-03-10", "1 LSU");
  await postPoll("2025-03-17", "9 Texas");
  const dates = ["2025-03-01", "2025-03-08", "2025-03-11", "2025-03-17", "2025-05-01"];
  await postFinals(server, ...dates.map((date) => ({ date })));
  const rows = await server.context.database
    .selectFrom("games")
    .select(selectPollRank("games.homeId", "games.date").as("rank"))
    .orderBy("date")
    .execute();
  expect(rows.map(({ rank }) => rank)).toEqual([null, 5, null, 9, null]);
});

async function listRankedNames(query = "") {
  const { teams } = await server.getJson(`/teams?sport=baseball${query}`);
  return teams.filter(({ pollRank }) => pollRank).map(({ name }) => name);
}

test("the latest poll shows before its season has games", async () => {
  await postFinals(server, { date: "2024-05-01" });
  await postPoll("2025-01-13", "1 Rice");
  expect(await getPoll()).toMatchObject({ season: 2025, date: "2025-01-13" });
  expect(await listRankedNames()).toEqual(["Rice"]);
});

test("a past season keeps its own last poll", async () => {
  await postFinals(server, { date: "2024-05-01" }, { date: "2025-03-01" });
  await postPoll("2024-05-06", "1 LSU");
  await postPoll("2025-01-13", "1 Rice");
  expect(await listRankedNames("&season=2024")).toEqual(["LSU"]);
});

test("a database with only an imported poll shows it", async () => {
  const files = { "polls.csv": "poll,date,rank,team\nMedia,2098-12-15,1,rice" };
  await importContents(server, files, { season: 2099 });
  expect((await getPoll()).rankings).toHaveLength(1);
  expect(await listRankedNames()).toEqual(["Rice"]);
});

test("a poll name with half of a surrogate pair is a 400", async () => {
  const { token } = await server.createSession("admin@example.com", "admin");
  const body = { sport: "baseball", name: "Media \ud83d", date: "2025-03-03", text: "1 LSU" };
  expect((await server.request("POST", "/admin/polls", { token, body })).status).toBe(400);
});

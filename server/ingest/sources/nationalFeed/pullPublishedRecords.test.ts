import { expect } from "vitest";

import { test } from "../../../../test/support/nationalFeed";
import { buildRpiReply } from "../../../../test/support/ncaaApiReplies";
import { SOFTBALL_RPI_PATH } from "../../../../test/support/ncaaApiServer";
import { listPublishedRecords } from "../../publishedRecords/publishedRecords";
import { pullPublishedRecords } from "./pullPublishedRecords";

function pullTable({ source, pullContext }, rows, throughDate) {
  source.setReply(SOFTBALL_RPI_PATH, buildRpiReply(rows, throughDate));
  return pullPublishedRecords(pullContext, "softball");
}

function listRecords({ database }, season) {
  return listPublishedRecords(database, { sport: "softball", season });
}

test("stores a table under the season of its own date", async ({ source, pullContext }) => {
  await pullTable({ source, pullContext }, [{ School: "Kansas" }], "Jun. 06 2025");
  expect(await listRecords(pullContext, 2026)).toEqual([]);
  expect(await listRecords(pullContext, 2025)).toMatchObject([
    {
      teamId: "softball-kansas",
      throughDate: "2025-06-06",
      rpiRank: 1,
      divisionOne: { wins: 9, losses: 3 },
      nonDivisionOne: { wins: 1, losses: 0 },
      road: { wins: 2, losses: 2 },
      neutral: { wins: 3, losses: 1 },
      home: { wins: 4, losses: 0 },
    },
  ]);
});

test("keeps the table with the latest date", async ({ source, pullContext }) => {
  for (const throughDate of ["Apr. 12 2026", "Apr. 19 2026", "Apr. 05 2026"]) {
    await pullTable({ source, pullContext }, [{ School: "Kansas" }], throughDate);
  }
  expect(await listRecords(pullContext, 2026)).toMatchObject([{ throughDate: "2026-04-19" }]);
});

test("skips and reports a team that it cannot identify", async ({ source, pullContext }) => {
  await pullTable(
    { source, pullContext },
    [{ School: "Atlantis" }, { School: "LSU" }],
    "Apr. 19 2026",
  );
  expect(pullContext.problems).toEqual([expect.stringContaining("Atlantis")]);
  expect(await listRecords(pullContext, 2026)).toMatchObject([{ teamId: "softball-lsu" }]);
});

test("rejects a table with an unreadable record", async ({ source, pullContext }) => {
  const rows = [{ School: "Kansas", Record: "" }];
  await expect(pullTable({ source, pullContext }, rows, "Apr. 19 2026")).rejects.toThrow(
    "The row of Kansas",
  );
});

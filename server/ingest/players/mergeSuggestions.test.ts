import { expect, test } from "vitest";

import { importContents } from "../../../test/support/imports";
import { usePlayerPages } from "../../../test/support/playerPages";

const pages = usePlayerPages();

async function listSuggestions(isRelevant) {
  const { body } = await pages.requestAsAdmin("GET", "/duplicates?sport=baseball");
  return body.suggestions.filter(isRelevant);
}

const isOwnPair = ({ keptId }) => keptId === pages.keptId;

async function importRosterRow(season, row) {
  await importContents(pages.server, { "rosters.csv": `team,name,class\n${row}` }, { season });
}

test("suggests teammates with similar names who never played together", async () => {
  expect(await listSuggestions(isOwnPair)).toMatchObject([{ duplicateId: pages.duplicateId }]);
});

test("drops a pair that an admin keeps apart", async () => {
  await pages.requestAsAdmin("POST", "/distinct", {
    keptId: pages.duplicateId,
    duplicateId: pages.keptId,
  });
  expect(await listSuggestions(isOwnPair)).toEqual([]);
});

test("suggests a transfer", async () => {
  await importRosterRow(2025, "rice,Ike Sato Jr.,Fr.");
  await importRosterRow(2026, "yale,Ike Sato,So.");
  expect(await listSuggestions(({ keptName }) => keptName === "Ike Sato")).toMatchObject([
    { formerTeamId: "baseball-rice", teamId: "baseball-yale", season: 2026 },
  ]);
});

test("takes no freshman for a senior's transfer", async () => {
  await importRosterRow(2025, "rice,Kit Vance,Sr.");
  await importRosterRow(2026, "yale,Kit Vance,Fr.");
  expect(await listSuggestions(({ keptName }) => keptName === "Kit Vance")).toEqual([]);
});

test("suggests no transfer of a player who is still at the first school", async () => {
  await importRosterRow(2025, "rice,Cy Webb,Fr.");
  await importRosterRow(2026, "rice,Cy Webb,So.\nyale,Cy Webb,So.");
  expect(await listSuggestions(({ keptName }) => keptName === "Cy Webb")).toEqual([]);
});

import { expect, test } from "vitest";

import { usePlayerPages } from "../../../test/support/playerPages";

const pages = usePlayerPages();
const renamePlayer = (name) => pages.requestAsAdmin("PUT", `/${pages.duplicateId}/name`, { name });
const getBatter = async (gameId) =>
  (await pages.server.getJson(`/games/${gameId}`)).box.find((line) => line.type === "bat");

test("shows the new name in earlier box scores", async () => {
  await renamePlayer("Vance, Kit");
  expect((await getBatter(pages.duplicateGameId)).name).toBe("Kit Vance");
});

test.each(["Sammy Doe", "S. Doe", "Kitty Vance"])(
  "keeps the page and its new name when a feed sends %s",
  async (name) => {
    await renamePlayer("Kit Vance");
    const { gameId } = await pages.postBatters([[name, "14"]]);
    expect(await getBatter(gameId)).toMatchObject({
      playerId: pages.duplicateId,
      name: "Kit Vance",
    });
  },
);

test("rejects a name without letters", async () => {
  expect((await renamePlayer(" , ")).status).toBe(400);
});

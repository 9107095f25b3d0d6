import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { MAX_WAITING_PER_CLIENT, PictureCache } from "./pictureCache";

function createCache() {
  const renderedTitles = [];
  const cache = new PictureCache({
    async renderPicture({ card }) {
      renderedTitles.push(card.title);
      return Buffer.from(card.title);
    },
  });
  const getPicture = (title, client) => cache.getPicture({ kind: "story", title }, client);
  return { getPicture, renderedTitles };
}

test("concurrent and later requests for one card share one render", async () => {
  const { getPicture, renderedTitles } = createCache();
  await Promise.all([getPicture("same", "a"), getPicture("same", "b")]);
  await getPicture("same", "c");
  expect(renderedTitles).toEqual(["same"]);
});

test("one client's backlog does not delay another client", async () => {
  const { getPicture, renderedTitles } = createCache();
  const backlog = range(10).map((index) => getPicture(`a${index}`, "a"));
  await Promise.all([...backlog, getPicture("b", "b")]);
  expect(renderedTitles.indexOf("b")).toBe(1);
});

test("a request past a client's limit is rejected with 503", async () => {
  const { getPicture } = createCache();
  for (const index of range(MAX_WAITING_PER_CLIENT + 1)) void getPicture(`a${index}`, "a");
  await expect(getPicture("excess", "a")).rejects.toMatchObject({ statusCode: 503 });
});

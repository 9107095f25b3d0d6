import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { PollQuota } from "./pollQuota";

const acquireSlots = (quota, address, count) => range(count).map(() => quota.acquireSlot(address));

test("a full address is rejected while others still have room", () => {
  const quota = new PollQuota();
  acquireSlots(quota, "stadium", 12_000);
  expect(() => quota.acquireSlot("stadium")).toThrow(expect.objectContaining({ statusCode: 429 }));
  expect(() => quota.acquireSlot("home")).not.toThrow();
});

test("a full process accepts a poll again once one has ended", () => {
  const quota = new PollQuota();
  const [releaseSlot] = ["first", "second"].flatMap((address) =>
    acquireSlots(quota, address, 8000),
  );
  expect(() => quota.acquireSlot("home")).toThrow(expect.objectContaining({ statusCode: 503 }));
  releaseSlot();
  expect(() => quota.acquireSlot("home")).not.toThrow();
});

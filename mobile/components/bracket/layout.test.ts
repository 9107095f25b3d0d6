import { getFormat } from "@chalkline/core/tournaments/formats";

import { computeLayout, NODE_HEIGHT, NODE_WIDTH } from "./layout";
import { findOpeningTransform } from "./openingTransform";

const VIEWPORTS = [
  [320, 340],
  [360, 500],
  [390, 540],
  [390, 628],
  [390, 744],
  [430, 700],
  [768, 850],
  [844, 230],
  [1280, 560],
  [1280, 640],
];

function measureShownShare(start, length, viewportLength) {
  return Math.max(0, Math.min(start + length, viewportLength) - Math.max(start, 0)) / length;
}

describe.each([
  ["baseball", "regional"],
  ["baseball", "super_regional"],
  ["baseball", "world_series"],
  ["softball", "world_series"],
])("the tree of a %s %s", (sport, stage) => {
  const { cardOrigins, size } = computeLayout(getFormat(sport, stage));

  test("has no two cards that overlap", () => {
    for (const { x, y } of cardOrigins) {
      const overlapping = cardOrigins.filter(
        (other) => Math.abs(other.x - x) < NODE_WIDTH && Math.abs(other.y - y) < NODE_HEIGHT,
      );
      expect(overlapping).toEqual([{ x, y }]);
    }
  });

  test.each(VIEWPORTS)("opens at %i × %i on any card, and cuts none", (width, height) => {
    for (const focus of cardOrigins) {
      const { x, y, scale } = findOpeningTransform(cardOrigins, focus, {
        tree: size,
        viewport: { width, height },
      });
      const measureShownPercent = (origin) =>
        Math.round(
          100 *
            measureShownShare(origin.x * scale + x, NODE_WIDTH * scale, width) *
            measureShownShare(origin.y * scale + y, NODE_HEIGHT * scale, height),
        );
      expect(measureShownPercent(focus)).toBe(100);
      expect(cardOrigins.map(measureShownPercent).filter((percent) => percent % 100)).toEqual([]);
    }
  });
});

import { calculateContrast } from "@/utils/color";

import { THEMES } from "./theme";

function listUnreadablePairs(pairs) {
  return pairs.filter(([text, background]) => calculateContrast(text, background) < 4.5);
}

describe.each(Object.entries(THEMES))("the %s theme", (_name, { colors, accents }) => {
  test("text is readable on page, card and inset", () => {
    const textColors = [
      ...["text", "secondary", "primary", "win", "loss", "warning"].map((name) => colors[name]),
      ...Object.values(accents).map((accent) => accent.color),
    ];
    const pairs = textColors.flatMap((text) =>
      [colors.page, colors.card, colors.inset].map((background) => [text, background]),
    );
    expect(listUnreadablePairs(pairs)).toEqual([]);
  });

  test("each accent is readable on its tint", () => {
    expect(
      listUnreadablePairs(Object.values(accents).map(({ color, tint }) => [color, tint])),
    ).toEqual([]);
  });

  test("the labels of filled controls are readable", () => {
    expect(
      listUnreadablePairs([
        [colors.onPrimary, colors.primary],
        [colors.primary, colors.raised],
      ]),
    ).toEqual([]);
  });
});

import { createRankAxis, splitAtGaps } from "@/components/team/chartGeometry";

it("puts rank 1 at the top", () => {
  expect(createRankAxis(40, 10, 200).getY(1)).toBe(10);
});

it("keeps the worst rank inside the chart", () => {
  expect(createRankAxis(309, 10, 200).getY(309)).toBe(200);
});

it("shows at least the top 25", () => {
  expect(createRankAxis(1, 10, 200).ticks).toEqual([1, 5, 10, 25]);
});

it("breaks the line at unranked weeks", () => {
  const [first, second, third] = [1, 2, 3].map((x) => ({ x, y: 0 }));
  expect(splitAtGaps([null, first, second, null, third])).toEqual([[first, second], [third]]);
});

import { buildSearchKey } from "@chalkline/core/search/searchKey";

const UNDECIDED_KEY = /\bt ?b ?[ad]\b|^to be (announced|determined|decided)\b|^bye$/;
const BRACKET_SLOT_KEY = /^(winner|loser) (of|game|g?\d+)\b|\d (winner|loser)$/;

/** Whether `name` stands for an undecided team, as "TBA" and "Winner of Game 3" do. */
export function isPlaceholderTeamName(name: string): boolean {
  const key = buildSearchKey(name);
  return UNDECIDED_KEY.test(key) || BRACKET_SLOT_KEY.test(key);
}

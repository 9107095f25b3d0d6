const CELL_SEPARATOR = /[\t,;|]/;
const RANK_HEADING = /^\W*(rank|rk|no|#)\W*$/i;
const TEAM_HEADING = /^\W*(team|school|college)\b/i;
const RANK = String.raw`^\W*(?:no\W*|t-?)?(\d{1,2})(?:\.0|t|st|nd|rd|th)?`;
/** Matches the start of "4. LSU", "T4 LSU", "4T LSU", "#4 LSU" and "No. 4 LSU". */
const RANK_PREFIX = new RegExp(String.raw`${RANK}\W+(?:tie\W+)?(?=[a-z])`, "i");
const RANK_ALONE = new RegExp(String.raw`${RANK}\W*(?:tie\W*)?$`, "i");
/** No team's name holds a digit, so votes and records end it: "Miami (FL) (3) 20-4". */
const NAME_END = /[\d\t;|]|\b(?:nr|rv|lw|prev|previous|last week|unranked|tied?)\b|\(new\)/i;
/** What is left of the next cell or remark once a name is cut. */
const TRAILING_PUNCTUATION = /(?<=[\p{L}.)])[^\p{L}.)]+$/u;
const UNRANKED_HEADING =
  /^\W*(?:(?:teams?|schools?|others?|also)\W+){0,2}(?:dropp(?:ed|ing)|fell out|out of|receiv(?:ing|ed) (?:votes|points)|considered|just missed|next (?:five|ten))\b/i;

/** What one line of a pasted poll states. */
export interface PollEntryText {
  rank: number | null;
  /** Empty if the line has no letters. It may run on into the next cell, as in "LSU,SEC". */
  name: string;
  /** The rank of a line that holds nothing else. */
  rankAlone: number | null;
  /** Whether the line is under a heading such as "Dropped Out". */
  isUnranked: boolean;
}

/** If `lines` are a table with headings, reduces each row to its rank cell and its team cell. */
function selectRankAndTeamCells(lines: string[]): string[] {
  for (const line of lines) {
    const [separator = "\t"] = CELL_SEPARATOR.exec(line) ?? [];
    const headings = line.split(separator);
    const rankIndex = headings.findIndex((cell) => RANK_HEADING.test(cell));
    const teamIndex = headings.findIndex((cell) => TEAM_HEADING.test(cell));
    if (rankIndex >= 0 && teamIndex >= 0) {
      return lines
        .map((row) => row.split(separator))
        .map((cells) => `${cells[rankIndex] ?? ""} ${cells[teamIndex] ?? ""}`);
    }
  }
  return lines;
}

export function parsePollEntries(lines: string[]): PollEntryText[] {
  let isUnranked = false;
  let hasRankedEntry = false;
  return selectRankAndTeamCells(lines).map((line, index) => {
    const [prefix = "", digits] = RANK_PREFIX.exec(line) ?? [];
    const rank = Number(digits) || null;
    const [text = ""] = line.slice(prefix.length).trim().split(NAME_END);
    const name = /\p{L}/u.test(text) ? text.replace(TRAILING_PUNCTUATION, "") : "";

    if (UNRANKED_HEADING.test(lines[index] ?? "")) isUnranked = true;
    else if (rank === 1 && !hasRankedEntry) isUnranked = false;
    hasRankedEntry ||= rank !== null && !isUnranked;
    return { rank, name, rankAlone: Number(RANK_ALONE.exec(line)?.[1]) || null, isUnranked };
  });
}

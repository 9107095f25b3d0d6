import type { PollLine } from "./schemas/rankings";

export type TeamMatch = { teamId: string } | { reason: string };

const CELL_SEPARATOR = /[\t,;|]/;
const RANK_HEADING = /^\W*(rank|rk|no|#)\W*$/i;
const TEAM_HEADING = /^\W*(team|school|college)\b/i;
/** Matches the start of "4. LSU", "T4 LSU", "4T LSU", "#4 LSU" and "No. 4 LSU". */
const RANK_PREFIX = /^\W*(?:no\W*|t-?)?(\d{1,2})(?:\.0|t|st|nd|rd|th)?\W+(?:tie\W+)?(?=[a-z])/i;
/** No team's name holds a digit, so votes and records end it: "Miami (FL) (3) 20-4". */
const NAME_END = /[\d\t,;|]/;
const TITLE_WORD = /\b(poll|top|rankings?|week|team|school)\b/i;

/** If `lines` are a table with headings, reduces each row to its rank cell and its team cell. */
function selectRankAndTeamCells(lines: string[]): string[] {
  const rows = lines.map((line) => line.split(CELL_SEPARATOR));
  for (const headings of rows) {
    const rankIndex = headings.findIndex((cell) => RANK_HEADING.test(cell));
    const teamIndex = headings.findIndex((cell) => TEAM_HEADING.test(cell));
    if (rankIndex >= 0 && teamIndex >= 0) {
      return rows.map((cells) => `${cells[rankIndex] ?? ""} ${cells[teamIndex] ?? ""}`);
    }
  }
  return lines;
}

function parseEntry(line: string): { rank: number | null; name: string } {
  const [prefix = "", digits] = RANK_PREFIX.exec(line) ?? [];
  const [name = ""] = line.slice(prefix.length).trim().split(NAME_END);
  return { rank: Number(digits) || null, name: name.replace(/[("]$/, "").trim() };
}

/** Reads a pasted poll. If no line states a rank, the teams are ranked in the order given. */
export function parsePollText(text: string, matchTeam: (name: string) => TeamMatch): PollLine[] {
  const textLines = text.normalize("NFKC").split(/\r\n|\r|\n/);
  const entries = selectRankAndTeamCells(textLines).map(parseEntry);
  const isNumbered = entries.some(({ rank }) => rank !== null);
  const lineNumbersByTeam = new Map<string, number>();
  let entryCount = 0;

  const lines = entries.map(({ rank, name }, index): PollLine => {
    const line = { lineNumber: index + 1, text: textLines[index]?.trim() ?? "" };
    const match = matchTeam(name);
    const mayBeTitle =
      rank === null && (isNumbered || !/\w/.test(name) || TITLE_WORD.test(line.text));
    if ("reason" in match && mayBeTitle) return { ...line, status: "ignored" };

    entryCount++;
    if ("reason" in match) return { ...line, status: "invalid", reason: match.reason };
    if (isNumbered && rank === null) {
      return { ...line, status: "invalid", reason: "Put this team's rank before its name." };
    }
    const earlierLineNumber = lineNumbersByTeam.get(match.teamId);
    if (earlierLineNumber) {
      return {
        ...line,
        status: "invalid",
        reason: `This team is already on line ${earlierLineNumber}.`,
      };
    }
    lineNumbersByTeam.set(match.teamId, line.lineNumber);
    return { ...line, status: "ranked", rank: rank ?? entryCount, teamId: match.teamId };
  });
  return lines.filter((line) => line.text !== "");
}

import type { PollLine } from "../schemas/rankings";

export type TeamMatch = { teamId: string } | { reason: string };

const CELL_SEPARATOR = /[\t,;|]/;
const RANK_HEADING = /^\W*(rank|rk|no|#)\W*$/i;
const TEAM_HEADING = /^\W*(team|school|college)\b/i;
/** Matches the start of "4. LSU", "T4 LSU", "4T LSU", "#4 LSU" and "No. 4 LSU". */
const RANK_PREFIX = /^\W*(?:no\W*|t-?)?(\d{1,2})(?:\.0|t|st|nd|rd|th)?\W+(?:tie\W+)?(?=[a-z])/i;
/** No team's name holds a digit, so votes and records end it: "Miami (FL) (3) 20-4". */
const NAME_END = /[\d\t,;|]/;
/** A number that is not a year or the start of a date, as in "4LSU" or "104. LSU". */
const LEADING_NUMBER = /^\W*(?:no\W*|t-?)?\d{1,3}(?!\d|[-/]\d)/i;
const WIN_LOSS_RECORD = /(?<![\d-])\d{1,2}[-–]\d{1,2}(-\d)?(?![\d-])/;
const TITLE_OR_FOOTNOTE = /:|\b(poll|top|rankings?|week|team|school|college|votes|dropped)\b/i;
const UNREADABLE_REASON = 'Write a rank and a team, as in "4. LSU", or delete this line.';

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

/** Whether `text`, in which neither a rank nor a team was found, still looks like a ranked team. */
function isUnreadableEntry(text: string, isNumbered: boolean, isBetweenEntries: boolean): boolean {
  // Pasted from some pages, each rank and record is on a line of its own.
  if (!(isNumbered ? /\w/ : /[a-z]/i).test(text)) return false;
  if (LEADING_NUMBER.test(text)) return true;
  if (TITLE_OR_FOOTNOTE.test(text)) return false;
  return !isNumbered || isBetweenEntries || WIN_LOSS_RECORD.test(text);
}

/** Reads a pasted poll. If no line states a rank, the teams are ranked in the order given. */
export function parsePollText(text: string, matchTeam: (name: string) => TeamMatch): PollLine[] {
  const textLines = text.normalize("NFKC").split(/\r\n|\r|\n/);
  const entries = selectRankAndTeamCells(textLines).map(parseEntry);
  const rankFlags = entries.map(({ rank }) => rank !== null);
  const isNumbered = rankFlags.includes(true);
  const [firstEntryIndex, lastEntryIndex] = [rankFlags.indexOf(true), rankFlags.lastIndexOf(true)];
  const lineNumbersByTeam = new Map<string, number>();
  let entryCount = 0;

  const lines = entries.map(({ rank, name }, index): PollLine => {
    const line = { lineNumber: index + 1, text: textLines[index]?.trim() ?? "" };
    const match = matchTeam(name);
    if ("reason" in match && rank === null) {
      const isBetweenEntries = index > firstEntryIndex && index < lastEntryIndex;
      if (!isUnreadableEntry(line.text, isNumbered, isBetweenEntries)) {
        return { ...line, status: "ignored" };
      }
      if (isNumbered || name === "")
        return { ...line, status: "invalid", reason: UNREADABLE_REASON };
    }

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

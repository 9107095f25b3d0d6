import type { PollLine } from "../schemas/rankings";
import { parsePollEntries, type PollEntryText } from "./pollEntries";

export type TeamMatch = { teamId: string } | { reason: string };

interface MatchedEntry extends PollEntryText {
  line: Pick<PollLine, "lineNumber" | "text">;
  match: TeamMatch;
}

/** A number that is not a year or the start of a date, as in "4LSU" or "104. LSU". */
const LEADING_NUMBER = /^\W*(?:no\W*|t-?)?\d{1,3}(?!\d|[-/]\d)/i;
const WIN_LOSS_RECORD = /(?<![\d-])\d{1,2}[-–]\d{1,2}(-\d)?(?![\d-])/;
const TITLE_OR_FOOTNOTE = /:|\b(poll|top|rankings?|week|team|school|college|votes)\b/i;
const UNREADABLE_REASON = 'Write a rank and a team, as in "4. LSU", or delete this line.';

/** Whether `text`, in which neither a rank nor a team was found, still looks like a ranked team. */
function isUnreadableEntry(text: string, isNumbered: boolean, isBetweenEntries: boolean): boolean {
  if (!(isNumbered ? /\w/ : /[a-z]/i).test(text)) return false;
  if (LEADING_NUMBER.test(text)) return true;
  if (TITLE_OR_FOOTNOTE.test(text)) return false;
  return !isNumbered || isBetweenEntries || WIN_LOSS_RECORD.test(text);
}

function matchEntries(text: string, matchTeam: (name: string) => TeamMatch): MatchedEntry[] {
  const textLines = text.normalize("NFKC").split(/\r\n|\r|\n/);
  return parsePollEntries(textLines)
    .map((entry, index) => {
      // A comma is part of "Miami, Ohio", but ends the cell in "LSU,SEC".
      const wholeMatch = matchTeam(entry.name);
      const match = "teamId" in wholeMatch ? wholeMatch : matchTeam(entry.name.replace(/,.*/, ""));
      const line = { lineNumber: index + 1, text: textLines[index]?.trim() ?? "" };
      return { ...entry, line, match };
    })
    .filter(({ line }) => line.text !== "");
}

/** Pasted from some pages, each cell is on a line of its own, with the rank just above its team. */
function hasRanksOnOwnLines(entries: MatchedEntry[]): boolean {
  const index = entries.findIndex(({ match, isUnranked }) => "teamId" in match && !isUnranked);
  return entries[index]?.rank === null && Boolean(entries[index - 1]?.rankAlone);
}

function attachRanks(entries: MatchedEntry[]): MatchedEntry[] {
  return entries.map((entry, index) => {
    if (entry.name === "" || entry.rankAlone !== null) return { ...entry, isUnranked: true };
    if ("reason" in entry.match && TITLE_OR_FOOTNOTE.test(entry.line.text)) return entry;
    return { ...entry, rank: entry.rank ?? entries[index - 1]?.rankAlone ?? null };
  });
}

/** Reads a pasted poll. If no line states a rank, the teams are ranked in the order given. */
export function parsePollText(text: string, matchTeam: (name: string) => TeamMatch): PollLine[] {
  const matchedEntries = matchEntries(text, matchTeam);
  const entries = hasRanksOnOwnLines(matchedEntries) ? attachRanks(matchedEntries) : matchedEntries;
  const rankFlags = entries.map(({ rank, isUnranked }) => rank !== null && !isUnranked);
  const isNumbered = rankFlags.includes(true);
  const [firstEntryIndex, lastEntryIndex] = [rankFlags.indexOf(true), rankFlags.lastIndexOf(true)];
  const lineNumbersByTeam = new Map<string, number>();
  let entryCount = 0;

  return entries.map(({ rank, name, line, match, isUnranked }, index): PollLine => {
    const rejectLine = (reason: string): PollLine => ({ ...line, status: "invalid", reason });
    if (isUnranked) return { ...line, status: "ignored" };
    if ("reason" in match && rank === null) {
      const isBetweenEntries = index > firstEntryIndex && index < lastEntryIndex;
      if (!isUnreadableEntry(line.text, isNumbered, isBetweenEntries)) {
        return { ...line, status: "ignored" };
      }
      if (isNumbered || name === "") return rejectLine(UNREADABLE_REASON);
    }

    entryCount++;
    if ("reason" in match) return rejectLine(match.reason);
    if (isNumbered && rank === null) return rejectLine("Put this team's rank before its name.");
    const earlierLineNumber = lineNumbersByTeam.get(match.teamId);
    if (earlierLineNumber) return rejectLine(`This team is already on line ${earlierLineNumber}.`);
    lineNumbersByTeam.set(match.teamId, line.lineNumber);
    return { ...line, status: "ranked", rank: rank ?? entryCount, teamId: match.teamId };
  });
}

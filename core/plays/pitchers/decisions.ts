import type { Sport } from "../../games/sports";
import type { Side } from "../../schemas/games";
import type { Decision } from "../../schemas/stats";
import { getBattingSide, OUTS_PER_HALF_INNING } from "../halfInnings";
import type { Player, PlayEvent } from "../types";

export type Decisions = Partial<Record<Decision, Player | null>>;

/** One uninterrupted turn of a pitcher of the winning side. */
interface Appearance {
  pitcher: Player | null;
  outs: number;
  /** Includes inherited runners. */
  runsAllowed: number;
  leadOnEntry: number;
  runnerCountOnEntry: number;
}

const MAX_SAVE_LEAD = 3;
/** The batter and the batter on deck. */
const UPCOMING_BATTER_COUNT = 2;
const INEFFECTIVE_RUN_COUNT = 2;

function getInningsForStarterWin(sport: Sport, inningCount: number): number {
  if (sport === "baseball") return inningCount >= 8 ? 5 : 4;
  return inningCount >= 7 ? 4 : 3;
}

/** Replays the game for the winner's appearances and the moment when it took the lead for good. */
function traceLead(events: PlayEvent[], winner: Side) {
  const appearances: Appearance[] = [];
  let lead = 0;
  let recordIndex = 0;
  let losingPitcher: Player | null = null;
  for (const { half, moves, pitcher, basesBefore, outsRecorded, runsScored } of events) {
    if (getBattingSide(half) === winner) {
      if (lead <= 0 && lead + runsScored > 0) {
        const runs = moves.filter(({ run }) => run).sort((a, b) => (b.from ?? 0) - (a.from ?? 0));
        losingPitcher = runs[Math.abs(lead)]?.run?.pitcher ?? null;
        recordIndex = Math.max(appearances.length - 1, 0);
      }
      lead += runsScored;
    } else if (moves.length > 0) {
      let current = appearances.at(-1);
      if (!current || current.pitcher !== pitcher) {
        const runnerCountOnEntry = basesBefore?.filter(Boolean).length ?? 0;
        current = { pitcher, outs: 0, runsAllowed: 0, leadOnEntry: lead, runnerCountOnEntry };
        appearances.push(current);
      }
      current.outs += outsRecorded;
      current.runsAllowed += runsScored;
      lead -= runsScored;
    }
  }
  return { appearances, recordIndex, losingPitcher };
}

/** Lists the pitchers whom the rules allow to win. The scorer chooses among several. */
function listWinCandidates(appearances: Appearance[], recordIndex: number, starterOuts: number) {
  const ofRecord = appearances[recordIndex];
  if (!ofRecord) return [];
  const { pitcher } = ofRecord;
  const laterPitchers = new Set(appearances.slice(recordIndex).map((later) => later.pitcher));
  laterPitchers.delete(pitcher);

  if (recordIndex > 0) {
    const isBriefAndIneffective =
      ofRecord.outs < OUTS_PER_HALF_INNING && ofRecord.runsAllowed >= INEFFECTIVE_RUN_COUNT;
    return isBriefAndIneffective ? [pitcher, ...laterPitchers] : [pitcher];
  }
  const turns = appearances.filter((appearance) => appearance.pitcher === pitcher);
  const outs = turns.reduce((total, turn) => total + turn.outs, 0);
  if (outs >= starterOuts || laterPitchers.size === 0) return [pitcher];
  // A starter who re-entered is also a reliever.
  return turns.length > 1 ? [pitcher, ...laterPitchers] : [...laterPitchers];
}

/** A save for three effective innings is the scorer's judgement, and is never given. */
function isSave({ outs, leadOnEntry, runnerCountOnEntry }: Appearance): boolean {
  if (leadOnEntry <= 0 || outs === 0) return false;
  if (leadOnEntry <= runnerCountOnEntry + UPCOMING_BATTER_COUNT) return true;
  return leadOnEntry <= MAX_SAVE_LEAD && outs >= OUTS_PER_HALF_INNING;
}

/** Applies the NCAA's scoring rules to the events of a whole game that `winner` won. */
export function findDecisions(sport: Sport, events: PlayEvent[], winner: Side): Decisions {
  const { appearances, recordIndex, losingPitcher } = traceLead(events, winner);
  const closer = appearances.at(-1);
  if (!closer || appearances.some(({ pitcher }) => !pitcher)) return { L: losingPitcher };

  const innings = getInningsForStarterWin(sport, events.at(-1)?.inning ?? 0);
  const candidates = listWinCandidates(appearances, recordIndex, innings * OUTS_PER_HALF_INNING);
  return {
    W: candidates.length === 1 ? candidates[0] : null,
    L: losingPitcher,
    S: !candidates.includes(closer.pitcher) && isSave(closer) ? closer.pitcher : null,
  };
}

import type { WinFacts } from "../facts/winFacts";
import { addPossessive, joinWords, spellNumber, spellOrdinal, spellTimes } from "./grammar";
import { describeGameLength } from "./playPhrases";
import { summarizeSeries } from "./series";
import { describePrize } from "./tournament";
import { formatScore, type Wording } from "./wording";

function listHeadlineVerbs(facts: WinFacts): [string, ...string[]] {
  if (facts.isNoHitter) return ["no-hits"];
  if (facts.isWalkOff) return ["walks off"];
  if (facts.tournament?.isLoserEliminated && !facts.tournament.prize)
    return ["eliminates", "knocks out"];
  if (facts.isUpset) return ["upsets", "knocks off", "takes down"];
  if (facts.isComeback) return ["rallies past", "overtakes"];
  if (facts.isShutout) return ["shuts out", "blanks"];
  if (facts.hasExtraInnings) return ["outlasts", "gets past"];
  if (facts.isRout) return ["routs", "rolls past", "cruises past"];
  return facts.margin === 1 ? ["edges", "slips past"] : ["beats", "tops", "downs"];
}

/** "Doe homers twice", for a performance that deserves the headline. */
function describeFeat({ starHitter, starPitcher }: WinFacts, wording: Wording): string | null {
  if (starPitcher?.stats.SO && starPitcher.stats.SO >= 10) {
    return `${wording.getShortName(starPitcher)} strikes out ${starPitcher.stats.SO}`;
  }
  if (!starHitter) return null;
  const name = wording.getShortName(starHitter);
  const { H = 0, HR = 0, RBI = 0 } = starHitter.stats;
  if (HR >= 2) return `${name} homers ${spellTimes(HR)}`;
  if (RBI >= 4) return `${name} drives in ${spellNumber(RBI)}`;
  return H >= 4 ? `${name} has ${spellNumber(H)} hits` : null;
}

/** "Doe's walk-off single", "Doe's eighth-inning homer" */
function describeWinningHit({ winningHit, isWalkOff }: WinFacts, wording: Wording): string | null {
  if (!winningHit) return null;
  return joinWords(
    addPossessive(wording.getShortName(winningHit.batter)),
    isWalkOff ? "walk-off" : `${spellOrdinal(winningHit.inning)}-inning`,
    winningHit.runs === 4 ? "grand slam" : winningHit.action,
  );
}

export function writeHeadline(facts: WinFacts, wording: Wording): string {
  const winner = wording.getRankedName(facts.winner);
  const loser = wording.getRankedName(facts.loser);
  const score = joinWords(formatScore(facts.score), describeGameLength(facts));
  const verb = wording.choosePhrase("headline", listHeadlineVerbs(facts));
  const result = `${winner} ${verb} ${loser} ${score}`;
  const prize = describePrize(facts);
  if (prize) return `${result} ${prize.headlineEnd}`;

  if (facts.isNoHitter) {
    if (!facts.completeGamePitcher) return result;
    const pitcher = wording.getShortName(facts.completeGamePitcher);
    return `${pitcher} throws no-hitter as ${winner} beats ${loser} ${score}`;
  }
  const winningHit = describeWinningHit(facts, wording);
  if (winningHit) {
    // "11th-inning" already gives the length of the game.
    const ending = `${loser} ${facts.isWalkOff ? score : formatScore(facts.score)}`;
    return wording.choosePhrase("winningHit", [
      `${winningHit} lifts ${winner} over ${ending}`,
      `${winningHit} sends ${winner} past ${ending}`,
    ]);
  }
  const consequence = facts.tournament?.isDeciderForced
    ? "to force deciding game"
    : summarizeSeries(facts);
  if (facts.isWalkOff) return joinWords(result, consequence);

  const feat = describeFeat(facts, wording);
  if (feat) return `${feat} as ${result}`;
  if (facts.deficit >= 4) {
    return `${winner} erases ${spellNumber(facts.deficit)}-run deficit, beats ${loser} ${score}`;
  }
  if (consequence) return `${result} ${consequence}`;
  if (!facts.starPitcher || describeGameLength(facts)) return result;
  return `${result} behind ${wording.getShortName(facts.starPitcher)}`;
}

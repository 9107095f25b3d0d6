import { collectGameFacts } from "./facts/gameFacts";
import { collectWinFacts } from "./facts/winFacts";
import type { RecapInput } from "./recapInput";
import { writeHeadline } from "./sentences/headline";
import { writeHittingSummary } from "./sentences/hitting";
import { writeOpening } from "./sentences/opening";
import { writePitchingSummary } from "./sentences/pitching";
import { writeScoringSummary } from "./sentences/scoringSummary";
import { writeTieHeadline, writeTieOpening } from "./sentences/tie";
import { writeUpNext } from "./sentences/upNext";
import { Wording } from "./sentences/wording";
import { getWinner } from "./standouts";

/** Writes the story of one final. The same input always gives the same text. */
export function writeRecap(input: RecapInput): { title: string; body: string } {
  const facts = collectGameFacts(input);
  const winner = getWinner(input.score);
  const winFacts = winner && collectWinFacts(facts, winner);
  const wording = new Wording(input);

  const paragraphs = [
    winFacts ? writeOpening(winFacts, wording) : writeTieOpening(facts, wording),
    winFacts && writeScoringSummary(winFacts, wording),
    writePitchingSummary(facts, wording),
    writeHittingSummary(facts, wording, winFacts?.starHitter),
    writeUpNext(facts),
  ];
  return {
    title: winFacts ? writeHeadline(winFacts, wording) : writeTieHeadline(facts, wording),
    body: paragraphs.filter(Boolean).join("\n\n"),
  };
}

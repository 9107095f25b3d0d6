import type { WinFacts } from "../facts/winFacts";
import { spellNumber } from "./grammar";
import type { Wording } from "./wording";

/** What the game did to its regular-season series, or `null` outside one. */
export function describeSeries(facts: WinFacts, wording: Wording): string | null {
  if (!facts.seriesResult) return null;
  const { wins, losses, gameCount, isOver, isSweep, isClincher } = facts.seriesResult;
  const winner = wording.getNickname(facts.winner);
  const series = `the ${spellNumber(gameCount)}-game series`;
  if (isSweep) return `${winner} swept ${series}`;
  if (wins === losses) {
    return isOver
      ? `the teams split ${series}`
      : `${winner} evened the series at ${wins}-${losses}`;
  }
  if (wins > losses) {
    if (isOver) return `${winner} took the series ${wins}-${losses}`;
    return isClincher
      ? `${winner} clinched ${series}`
      : `${winner} took a ${wins}-${losses} lead in the series`;
  }
  const loser = facts.teams[facts.loser].name;
  if (!isOver) return `${loser} still leads the series ${losses}-${wins}`;
  const result = `${loser} took the series ${losses}-${wins}`;
  return losses === gameCount - 1 ? `${winner} avoided a sweep, but ${result}` : result;
}

/** The end of a headline: "to take series". */
export function summarizeSeries({ seriesResult }: WinFacts): string | null {
  if (!seriesResult) return null;
  const { wins, losses, gameCount, isOver, isSweep, isClincher } = seriesResult;
  if (isSweep) return "to complete sweep";
  if (isClincher) return "to take series";
  if (wins === losses) return isOver ? "to split series" : "to even series";
  return isOver && losses === gameCount - 1 ? "to avoid sweep" : null;
}

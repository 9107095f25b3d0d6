import dayjs from "dayjs";

/** Hawaii's offset from UTC: a date is over once it has ended at the westernmost venue. */
const WESTERNMOST_OFFSET_HOURS = 10;
/** A game left live for longer than this without an update is suspended or abandoned. */
const MAX_LIVE_SILENCE_HOURS = 12;

export function getGameCutoffs(now: Date): { today: string; liveCutoff: string } {
  const today = dayjs(now).subtract(WESTERNMOST_OFFSET_HOURS, "hour").toISOString().slice(0, 10);
  const liveCutoff = dayjs(now).subtract(MAX_LIVE_SILENCE_HOURS, "hour").toISOString();
  return { today, liveCutoff };
}

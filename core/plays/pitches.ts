import type { Game } from "../schemas/games";
import type { PlateAppearance } from "./playDetails";

export const PITCH_NAMES = {
  B: "Ball",
  K: "Called strike",
  S: "Swinging strike",
  /** The source does not say whether the batter swung. */
  U: "Strike",
  F: "Foul",
  H: "Hit by pitch",
  X: "In play",
} as const;
export type Pitch = keyof typeof PITCH_NAMES;

function isPitch(letter: string): letter is Pitch {
  return letter in PITCH_NAMES;
}

/** The pitches of `sequence`, or none if it has a letter whose meaning is unknown. */
export function parsePitches(sequence: string | null): Pitch[] {
  const letters = [...(sequence ?? "")];
  return letters.every(isPitch) ? letters : [];
}

function getLastPitch({ result, strikeoutKind }: PlateAppearance): Pitch {
  if (result === "walk") return "B";
  if (result === "hit_by_pitch") return "H";
  if (result !== "strikeout") return "X";
  if (strikeoutKind === null) return "U";
  return strikeoutKind === "looking" ? "K" : "S";
}

/** Every pitch of `plateAppearance`, including the last one, which scorers often omit. */
export function completePitchSequence(plateAppearance: PlateAppearance): string | null {
  const { pitchCount } = plateAppearance;
  if (!pitchCount) return null;
  const sequence = plateAppearance.pitchSequence ?? "";
  return pitchCount > sequence.length ? sequence + getLastPitch(plateAppearance) : sequence;
}

export interface AtBatPitches {
  pitches: Pitch[];
  /** If false, `pitches` are only the count: their order and any further fouls are unknown. */
  isSequence: boolean;
}

/** The pitches to the current batter: `sequence` if it adds up to the count, and else the count. */
export function listAtBatPitches(
  { balls, strikes }: Pick<Game, "balls" | "strikes">,
  sequence: string | null,
): AtBatPitches {
  if (balls === null || strikes === null) return { pitches: [], isSequence: false };
  const pitches = parsePitches(sequence);
  const ballCount = pitches.filter((pitch) => pitch === "B").length;
  const isSequence = ballCount === balls && Math.min(pitches.length - ballCount, 2) === strikes;
  if (isSequence) return { pitches, isSequence };
  return { pitches: parsePitches("B".repeat(balls) + "U".repeat(strikes)), isSequence };
}

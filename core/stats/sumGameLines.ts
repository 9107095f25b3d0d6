export type GameLine<Key extends string> = Partial<Record<Key, number>>;

export interface Rate<Key extends string> {
  inputs: Key[];
  calculate: (totals: Record<Key, number>) => number;
}

export interface SeasonLineRules<Key extends string, RateKey extends string> {
  keys: readonly Key[];
  rates: Record<RateKey, Rate<NoInfer<Key>>>;
  /** For a total, the totals whose sum it cannot fall below. */
  lowerBounds: Partial<Record<NoInfer<Key>, NoInfer<Key>[]>>;
}

/** Sums `keys` over the lines that have all of them. */
function sumCompleteLines<Key extends string>(lines: GameLine<Key>[], keys: readonly Key[]) {
  const completeLines = lines.filter((line) => keys.every((key) => line[key] !== undefined));
  const totals = {} as Record<Key, number>;
  for (const key of keys) totals[key] = sumKeys(completeLines, [key]);
  return { totals, gameCount: completeLines.length };
}

/** `sumCompleteLines` for one key, in one pass. */
function sumFigure<Key extends string>(lines: GameLine<Key>[], key: Key) {
  let total = 0;
  let gameCount = 0;
  for (const { [key]: value } of lines) {
    if (value === undefined) continue;
    total += value;
    gameCount++;
  }
  return { total, gameCount };
}

function sumKeys<Key extends string>(lines: GameLine<Key>[], keys: readonly Key[]): number {
  let total = 0;
  for (const line of lines) for (const key of keys) total += line[key] ?? 0;
  return total;
}

/**
 * A rate is taken over the games that have all its inputs. A total is null if it covers less than
 * half of the games, or if the games that it lacks make it contradict other totals.
 */
export function sumGameLines<Key extends string, RateKey extends string>(
  lines: GameLine<NoInfer<Key>>[],
  { keys, rates, lowerBounds }: SeasonLineRules<Key, RateKey>,
) {
  const G = lines.length;
  const figures = {} as Record<Key | RateKey, number | null>;
  const gameCounts: Record<string, number> = {};
  function setFigure(key: Key | RateKey, value: number | null, gameCount: number) {
    figures[key] = value;
    if (value !== null && gameCount < G) gameCounts[key] = gameCount;
  }

  for (const key of keys) {
    const { total, gameCount } = sumFigure(lines, key);
    const isContradicted = gameCount < G && total < sumKeys(lines, lowerBounds[key] ?? []);
    const isKnown = gameCount > 0 && gameCount >= G / 2 && !isContradicted;
    setFigure(key, isKnown ? total : null, gameCount);
  }
  for (const key of Object.keys(rates) as RateKey[]) {
    const { totals, gameCount } = sumCompleteLines(lines, rates[key].inputs);
    const rate = rates[key].calculate(totals);
    setFigure(key, Number.isFinite(rate) ? rate : null, gameCount);
  }
  return { G, ...figures, ...(Object.keys(gameCounts).length > 0 && { gameCounts }) };
}

import { buildSnapshot } from "./games";

/** UC Davis 1, Texas 9. */
export function buildFinalSnapshot(overrides) {
  return buildSnapshot({ status: "final", homeRuns: 9, awayRuns: 1, ...overrides });
}

export function buildBattingLine(name, number, side = "home") {
  return { side, type: "bat", name, number, stats: { AB: 4, H: 2, RBI: 1 } };
}

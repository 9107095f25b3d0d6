/** Each kind has one toggle in Settings. All are off for a new account. */
export const ALERT_KINDS = [
  "gameStart",
  "scoring",
  "final",
  "playerLine",
  "claimDecision",
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** What the national feed reads. "scores" is today's and yesterday's scoreboard, "schedule" any other. */
export const READ_KINDS = ["scores", "details", "schedule", "poll", "records", "logos"] as const;
export type ReadKind = (typeof READ_KINDS)[number];

export const READ_KIND_LABELS: Record<ReadKind, string> = {
  scores: "Live scores",
  details: "Box scores",
  schedule: "Schedules",
  poll: "Polls",
  records: "NCAA records",
  logos: "Logos",
};

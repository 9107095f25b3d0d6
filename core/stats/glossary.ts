import type { StatCategory } from "./playerRole";

export interface StatDefinition {
  label: string;
  name: string;
  description: string | undefined;
}

type Glossary = Partial<Record<string, [name: string, description?: string]>>;

/** By upper-case abbreviation. */
const GLOSSARY: Glossary = {
  G: ["Games"],
  AB: ["At-bats"],
  R: ["Runs"],
  H: ["Hits"],
  "2B": ["Doubles"],
  "3B": ["Triples"],
  HR: ["Home runs"],
  RBI: ["Runs batted in"],
  BB: ["Walks"],
  IBB: ["Intentional walks"],
  HBP: ["Hit by pitch"],
  SO: ["Strikeouts"],
  SF: ["Sacrifice flies"],
  SH: ["Sacrifice bunts"],
  SB: ["Stolen bases"],
  CS: ["Caught stealing"],
  LOB: ["Left on base"],
  AVG: ["Batting average", "Hits divided by at-bats."],
  OBP: ["On-base percentage", "How often a batter gets a hit, walks or is hit by a pitch."],
  SLG: ["Slugging percentage", "Bases per at-bat, from one for a single to four for a home run."],
  OPS: ["On-base plus slugging", "The two percentages added: getting on base, and power."],

  GS: ["Games started"],
  W: ["Wins"],
  L: ["Losses"],
  "W-L": ["Wins and losses"],
  SV: ["Saves", "Close wins that a relief pitcher finished."],
  DEC: ["Decision", "W for the win, L for the loss and S for a save."],
  IP: [
    "Innings pitched",
    "The digit after the point counts outs: 6.2 is six innings and two outs.",
  ],
  ER: ["Earned runs", "Runs that scored without the help of an error or a passed ball."],
  BF: ["Batters faced"],
  NP: ["Pitches thrown"],
  BK: ["Balks"],
  WP: ["Wild pitches"],
  ERA: [
    "Earned run average",
    "Earned runs per nine innings, or seven in softball. Lower is better.",
  ],
  WHIP: ["Walks and hits per inning", "Runners allowed for each inning pitched. Lower is better."],
  "K/9": ["Strikeout rate", "Strikeouts per nine innings."],
  "K/7": ["Strikeout rate", "Strikeouts per seven innings."],

  PO: ["Putouts", "Outs made by a catch, a tag or a force."],
  A: ["Assists", "Throws and deflections that led to an out."],
  E: ["Errors"],
  DP: ["Double plays"],
  PB: ["Passed balls"],
  SBA: ["Steals allowed"],
  CSB: ["Runners caught stealing"],
  FPCT: ["Fielding percentage", "The share of chances handled without an error."],

  CONF: ["Conference record"],
  OVR: ["Overall record"],
  PCT: ["Winning percentage", "Wins divided by wins and losses. Ties are left out."],
  GB: ["Games back", "How many wins over the leader it would take to draw level."],
  STRK: ["Streak", "Wins (W) or losses (L) in a row."],
  POWER: ["Power index", "Chalkline’s own ranking, from every result and its margin."],
  RPI: [
    "Rating percentage index",
    "A team’s winning percentage, weighed with its opponents’ and their opponents’.",
  ],
  SOS: ["Strength of schedule", "How good a team’s opponents have been."],
  Q1: ["Quadrant 1", "The record in the hardest games."],
  Q2: ["Quadrant 2", "The record in the second-hardest games."],
  Q3: ["Quadrant 3", "The record in the third-hardest games."],
  Q4: ["Quadrant 4", "The record in the easiest games."],
};

const PITCHING_GLOSSARY: Glossary = {
  ...GLOSSARY,
  R: ["Runs allowed"],
  H: ["Hits allowed"],
  HR: ["Home runs allowed"],
  BB: ["Walks allowed"],
  HBP: ["Batters hit"],
};

export function findStatDefinition(
  label: string,
  category: StatCategory,
): StatDefinition | undefined {
  const entry = (category === "pitching" ? PITCHING_GLOSSARY : GLOSSARY)[label.toUpperCase()];
  return entry && { label, name: entry[0], description: entry[1] };
}

export function getStatName(label: string, category: StatCategory): string {
  return findStatDefinition(label, category)?.name ?? label;
}

/** Defines the abbreviations among the `labels` of one line. A line with IP or ERA is a pitcher's. */
export function listStatDefinitions(labels: readonly string[]): StatDefinition[] {
  const category = labels.includes("IP") || labels.includes("ERA") ? "pitching" : "batting";
  return labels.flatMap((label) => findStatDefinition(label, category) ?? []);
}

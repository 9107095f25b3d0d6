import { readRankingsTable } from "./rankingsTable";

export interface Poll {
  name: string;
  date: string;
  ranks: { rank: number; teamName: string }[];
}

export function readPoll(response: unknown): Poll {
  const { title, date, rows } = readRankingsTable(response);
  const ranks = rows.map(({ rank, teamName }) => ({ rank, teamName }));
  return { name: title || "Top 25", date, ranks };
}

import { formatInningsPitched } from "@chalkline/core/format/innings";
import type { StatCategory } from "@chalkline/core/stats/playerRole";
import type { GameLogEntry } from "@chalkline/core/schemas/players";

import type { StatColumn } from "@/components/ui/StatTable";

type Column = StatColumn<GameLogEntry>;

/** Zeros are dimmed, so that a good game stands out. */
function buildColumns<Key extends string>(
  getLine: (entry: GameLogEntry) => Partial<Record<Key, number>> | null,
  keys: NoInfer<Key>[],
): Column[] {
  return keys.map((key) => ({
    label: key,
    width: 30,
    getValue: (entry) => getLine(entry)?.[key],
    getColor: (entry) => (getLine(entry)?.[key] ? "text" : "secondary"),
  }));
}

export const GAME_LOG_COLUMNS: Record<StatCategory, Column[]> = {
  batting: buildColumns(
    (entry) => entry.batting,
    ["AB", "R", "H", "RBI", "HR", "BB", "SO", "2B", "3B", "HBP", "SB"],
  ),
  pitching: [
    {
      label: "IP",
      isEmphasized: true,
      getValue: ({ pitching }) =>
        pitching?.outs === undefined ? null : formatInningsPitched(pitching.outs),
    },
    ...buildColumns((entry) => entry.pitching, ["H", "R", "ER", "BB", "SO", "HR", "NP"]),
    { label: "Dec", isEmphasized: true, getValue: (entry) => entry.decision },
  ],
  fielding: buildColumns((entry) => entry.fielding, ["PO", "A", "E", "DP"]),
};

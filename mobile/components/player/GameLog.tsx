import type { StatCategory } from "@chalkline/core/stats/playerRole";
import type { GameLogEntry } from "@chalkline/core/schemas/players";
import { markPartial } from "@chalkline/core/stats/seasonFigures";
import dayjs from "dayjs";
import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { GAME_LOG_COLUMNS } from "@/components/player/gameLogColumns";
import { describeEntry, describeOpponent } from "@/components/player/gameLogText";
import { TwoLineName } from "@/components/player/TwoLineName";
import { Footnote } from "@/components/stats/Footnote";
import { Section } from "@/components/stats/Section";
import { StatTable } from "@/components/ui/StatTable";
import type { GetTeam } from "@/hooks/useTeams";
import { groupInOrder } from "@/utils/groupInOrder";

interface GameLogProps {
  /** The whole career, newest first. */
  entries: GameLogEntry[];
  season: number | undefined;
  category: StatCategory;
  getTeam: GetTeam;
}

export function GameLog({ entries, season, category, getTeam }: GameLogProps) {
  const [isCareerShown, setIsCareerShown] = useState(false);
  const careerEntries = entries.filter((entry) => entry[category] !== null);
  const seasonEntries = careerEntries.filter((entry) => entry.season === season);
  if (careerEntries.length === 0) return null;

  const canToggle = seasonEntries.length > 0 && seasonEntries.length < careerEntries.length;
  const shownEntries = canToggle && !isCareerShown ? seasonEntries : careerEntries;
  const toggle = {
    label: isCareerShown ? `${season} only` : "Whole career",
    onPress: () => setIsCareerShown(!isCareerShown),
  };

  function renderName(entry: GameLogEntry) {
    const details = markPartial(describeEntry(entry), entry.isBoxPartial === true);
    return <TwoLineName name={describeOpponent(entry, getTeam)} details={details} />;
  }

  return (
    <Section title="Game log" action={canToggle ? toggle : undefined}>
      {groupInOrder(shownEntries, (entry) => dayjs(entry.date).format("MMM YYYY")).map(
        ([title, rows]) => (
          <StatTable
            key={title}
            title={title}
            rows={rows}
            columns={GAME_LOG_COLUMNS[category]}
            getRowKey={({ gameId }) => gameId}
            getRowName={(entry) => `${describeOpponent(entry, getTeam)}, ${describeEntry(entry)}`}
            renderName={renderName}
            nameWidth={142}
            getRowAction={({ gameId }) => ({ link: buildLink("Game", { gameId }) })}
          />
        ),
      )}
      {shownEntries.some((entry) => entry.isBoxPartial) && (
        <Footnote>* The box score stops before the game did.</Footnote>
      )}
    </Section>
  );
}

import type { Sport } from "@chalkline/core/games/sports";
import type { NationalStage } from "@chalkline/core/games/stages";
import type { Tournament } from "@chalkline/core/schemas/tournament";
import { WORLD_SERIES_CITIES } from "@chalkline/core/tournaments/names";

import { SiteGrid } from "@/components/bracket/SiteGrid";
import { groupInTwos } from "@/components/bracket/siteGroups";
import { EmptyState } from "@/components/ui/EmptyState";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { GetTeam } from "@/hooks/useTeams";

const MESSAGES: Record<NationalStage, { title: string; message: string }> = {
  regional: {
    title: "The field isn’t set yet",
    message: "The 16 regionals appear once their games are scheduled.",
  },
  super_regional: {
    title: "The pairings aren’t set yet",
    message: "The 16 regional winners meet in eight best-of-three series.",
  },
  world_series: {
    title: "The openers aren’t set yet",
    message: "The eight super regional winners play for the national title.",
  },
};

interface PendingRoundProps {
  sport: Sport;
  stage: NationalStage;
  tournament: Tournament;
  getTeam: GetTeam;
  onSelectSeason: (season: number) => void;
}

/** A round without a known game: what will decide it, and who has already reached the World Series. */
export function PendingRound({
  sport,
  stage,
  tournament,
  onSelectSeason,
  ...gridProps
}: PendingRoundProps) {
  const { season, seasons, superRegionals } = tournament;
  const otherSeason = seasons.includes(season) ? undefined : seasons[0];
  const action = otherSeason
    ? { label: `See the ${otherSeason} bracket`, onPress: () => onSelectSeason(otherSeason) }
    : undefined;
  const decidedSites = superRegionals.filter(({ winnerId }) => winnerId !== null);
  return (
    <>
      <EmptyState icon="trophy-outline" accent="amber" {...MESSAGES[stage]} action={action} />
      {stage === "world_series" && decidedSites.length > 0 && (
        <>
          <SectionHeader title={`Going to ${WORLD_SERIES_CITIES[sport]}`} />
          <SiteGrid {...gridProps} groups={groupInTwos(decidedSites)} />
        </>
      )}
    </>
  );
}

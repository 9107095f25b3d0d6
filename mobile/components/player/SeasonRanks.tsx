import { describeTeamCoverage } from "@chalkline/core/leaders/coverage";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import type { PlayerStats } from "@chalkline/core/schemas/playerStats";
import type { StatCategory } from "@chalkline/core/stats/playerRole";

import { RankBars } from "@/components/player/RankBars";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { RADII } from "@/constants/layout";
import type { QueryState } from "@/slices/api";

interface SeasonRanksProps {
  query: QueryState<PlayerStats>;
  lines: SeasonStats;
  category: StatCategory;
}

/** A player's ranks, under a warning about missing games. Also the loading and error state of splits. */
export function SeasonRanks({ query, lines, category }: SeasonRanksProps) {
  const { currentData: stats, error, isFetching, refetch } = query;
  if (stats) {
    const warning = describeTeamCoverage(stats.coverage, category);
    return (
      <>
        {warning !== null && <Notice tone="warning" message={warning} />}
        {category !== "fielding" && <RankBars stats={stats} lines={lines} category={category} />}
      </>
    );
  }
  if (category === "fielding") return null;
  if (error && !isFetching) {
    return (
      <Card>
        <Text color="secondary">Couldn’t load ranks and splits.</Text>
        <Button label="Retry" variant="secondary" onPress={refetch} />
      </Card>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={340} radius={RADII.card} />
    </Skeleton>
  );
}

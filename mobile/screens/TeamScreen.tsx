import { getTeamSport } from "@chalkline/core/games/sports";
import { useWindowDimensions, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { ProfileSkeleton } from "@/components/stats/ProfileSkeleton";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { RankingHistoryTab } from "@/components/team/RankingHistoryTab";
import { ResultsTab } from "@/components/team/ResultsTab";
import { RosterTab } from "@/components/team/RosterTab";
import { ScheduleTab } from "@/components/team/ScheduleTab";
import { StatsTab } from "@/components/team/StatsTab";
import { TeamOverview } from "@/components/team/TeamOverview";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { ShareButton } from "@/components/ui/ShareButton";
import { SplitLayout } from "@/components/ui/SplitLayout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useSeasonArgument } from "@/hooks/useSeasonArgument";
import { useGetTeamQuery } from "@/slices/teams";

const TABS = [
  { value: "schedule", label: "Schedule", Content: ScheduleTab },
  { value: "roster", label: "Roster", Content: RosterTab },
  { value: "stats", label: "Stats", Content: StatsTab },
  { value: "rankings", label: "Ranking history", Content: RankingHistoryTab },
  { value: "results", label: "Results", Content: ResultsTab },
] as const;

const MIN_WIDTH_WITH_FULL_LABELS = 375;
const SHORT_TABS = TABS.map((tab) => (tab.value === "rankings" ? { ...tab, label: "Ranks" } : tab));

export function TeamScreen({ navigation, route: { params } }: ScreenProps<"Team">) {
  const seasonArgument = useSeasonArgument(getTeamSport(params.teamId), params.season);
  const query = useGetTeamQuery({ teamId: params.teamId, season: seasonArgument });
  const selectedTab = TABS.find(({ value }) => value === params.tab) ?? TABS[0];
  const { width, fontScale } = useWindowDimensions();
  useDerivedPolling(query, query.currentData?.schedule);

  // `query.data` outlasts a change of season, which keeps the header in place while one loads.
  return (
    <Screen
      title={query.data?.team.short ?? "Team"}
      width="wide"
      query={query}
      // The overview names the team, so the bar does not.
      headerCenter={query.currentData && <View />}
      headerRight={
        query.data && (
          <>
            {query.data.seasons.length > 1 && (
              <SeasonPicker
                seasons={query.data.seasons}
                value={params.season ?? query.data.season}
                onSelect={(season) => navigation.setParams({ season })}
              />
            )}
            <ShareButton
              text={`${query.data.team.name} ${query.data.team.sport}`}
              path={`teams/${query.data.team.id}`}
            />
          </>
        )
      }
    >
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {(detail) => (
          <SplitLayout sidebar={<TeamOverview detail={detail} />}>
            <Segments
              label="Team sections"
              options={width >= MIN_WIDTH_WITH_FULL_LABELS * fontScale ? TABS : SHORT_TABS}
              value={selectedTab.value}
              onChange={(tab) => navigation.setParams({ tab })}
            />
            <selectedTab.Content key={`${detail.team.id} ${detail.season}`} detail={detail} />
          </SplitLayout>
        )}
      </QueryContent>
    </Screen>
  );
}

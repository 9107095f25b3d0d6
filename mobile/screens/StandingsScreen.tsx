import {
  buildConferenceTables,
  chooseConferenceTable,
} from "@chalkline/core/rankings/conferenceTables";
import type { StandingList } from "@chalkline/core/schemas/standings";
import type { Sport } from "@chalkline/core/games/sports";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { TabScreenProps } from "@/app/routes";
import { ConferenceTournament } from "@/components/bracket/ConferenceTournament";
import { ConferenceLeaders } from "@/components/leaders/ConferenceLeaders";
import { ConferencePicker } from "@/components/standings/ConferencePicker";
import { ConferenceSeries } from "@/components/standings/ConferenceSeries";
import { HeadToHeadSheet } from "@/components/standings/HeadToHeadSheet";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { useLinkedConference } from "@/components/standings/useLinkedConference";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useFollowedIds } from "@/hooks/useFollowedIds";
import { useSeasonArgument } from "@/hooks/useSeasonArgument";
import { useSport } from "@/hooks/useSport";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTeams } from "@/hooks/useTeams";
import { standingsConferenceSelected } from "@/slices/browsing";
import { useGetStandingsQuery } from "@/slices/standings";

interface ConferenceStandingsProps extends StandingList {
  sport: Sport;
  seasonPicker: ReactNode;
}

function ConferenceStandings({ sport, season, standings, seasonPicker }: ConferenceStandingsProps) {
  const dispatch = useAppDispatch();
  const { conferences, getTeam } = useTeams(sport, season);
  const followedTeamIds = useFollowedIds("team");
  const selectedId = useAppSelector((state) => state.browsing.standingsConferenceIds[sport]);
  const [openTeamId, setOpenTeamId] = useState<string | null>(null);

  const tables = buildConferenceTables(standings, { sport, conferences, getTeam });
  const table = chooseConferenceTable(tables, selectedId, followedTeamIds);
  const openStanding = standings.find(({ teamId }) => teamId === openTeamId);
  if (!table) {
    return (
      <>
        {seasonPicker}
        <EmptyState
          icon="list-outline"
          accent="amber"
          title="No standings yet"
          message="Standings appear once this season’s conferences are set."
        />
      </>
    );
  }

  return (
    <>
      <ConferencePicker
        conferences={tables}
        value={table}
        onSelect={(conferenceId) => dispatch(standingsConferenceSelected({ sport, conferenceId }))}
      />
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {table.name}
          </Text>
          <Text variant="small" color="secondary">
            Tap a team for head-to-head
          </Text>
        </View>
        {seasonPicker}
      </View>
      <StandingsTable table={table} getTeam={getTeam} onSelectTeam={setOpenTeamId} />
      <ConferenceTournament sport={sport} season={season} conferenceId={table.id} />
      <ConferenceSeries sport={sport} season={season} table={table} getTeam={getTeam} />
      <ConferenceLeaders sport={sport} season={season} conferenceId={table.id} />
      {openStanding && (
        <HeadToHeadSheet
          standing={openStanding}
          getTeam={getTeam}
          onClose={() => setOpenTeamId(null)}
        />
      )}
    </>
  );
}

export function StandingsScreen({ navigation, route }: TabScreenProps<"Standings">) {
  useLinkedConference({ navigation, route });
  const [sport, setSport] = useSport();
  const { query: teamsQuery, seasons } = useTeams(sport);
  const selectedSeason = route.params?.season;
  const query = useGetStandingsQuery({ sport, season: useSeasonArgument(sport, selectedSeason) });
  useDerivedPolling(query);

  const shownSeason = selectedSeason ?? query.currentData?.season;
  const seasonPicker = shownSeason !== undefined && (
    <View style={styles.seasonPicker}>
      <SeasonPicker
        seasons={seasons}
        value={shownSeason}
        onSelect={(season) => navigation.setParams({ season })}
      />
    </View>
  );

  return (
    <Screen
      title="Standings"
      isTab
      width="wide"
      query={query}
      headerRight={<SportToggle value={sport} onChange={setSport} />}
    >
      {query.isError && !query.currentData && seasonPicker}
      <QueryContent query={query}>
        {(list) => (
          <QueryContent query={teamsQuery}>
            {() => <ConferenceStandings {...list} sport={sport} seasonPicker={seasonPicker} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: SPACING.gap },
  titles: { flex: 1 },
  seasonPicker: { alignItems: "flex-end" },
});

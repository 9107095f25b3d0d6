import {
  buildConferenceTables,
  chooseConferenceTable,
} from "@chalkline/core/rankings/conferenceTables";
import type { StandingList } from "@chalkline/core/schemas/standings";
import type { Sport } from "@chalkline/core/games/sports";
import { useState } from "react";
import { View } from "react-native";

import { ConferencePicker } from "@/components/standings/ConferencePicker";
import { HeadToHeadSheet } from "@/components/standings/HeadToHeadSheet";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { SplitLayout } from "@/components/ui/SplitLayout";
import { SportToggle } from "@/components/ui/SportToggle";
import { Text } from "@/components/ui/Text";
import { useFollowedIds } from "@/hooks/useFollowedIds";
import { usePolling } from "@/hooks/usePolling";
import { useSport } from "@/hooks/useSport";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTeams } from "@/hooks/useTeams";
import { standingsConferenceSelected } from "@/slices/browsing";
import { useGetStandingsQuery } from "@/slices/standings";

function ConferenceStandings({ sport, season, standings }: StandingList & { sport: Sport }) {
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
      <EmptyState
        icon="list-outline"
        accent="amber"
        title="No standings yet"
        message="Standings appear once this season’s conferences are set."
      />
    );
  }

  return (
    <SplitLayout
      sidebar={
        <ConferencePicker
          conferences={tables}
          value={table}
          onSelect={(conferenceId) =>
            dispatch(standingsConferenceSelected({ sport, conferenceId }))
          }
        />
      }
    >
      <View>
        <Text role="heading" variant="section">
          {table.name}
        </Text>
        <Text variant="small" color="secondary">
          {season} season · Tap a team for head-to-head
        </Text>
      </View>
      <StandingsTable table={table} getTeam={getTeam} onSelectTeam={setOpenTeamId} />
      {openStanding && (
        <HeadToHeadSheet
          standing={openStanding}
          getTeam={getTeam}
          onClose={() => setOpenTeamId(null)}
        />
      )}
    </SplitLayout>
  );
}

export function StandingsScreen() {
  const [sport, setSport] = useSport();
  const query = useGetStandingsQuery({ sport });
  const teamsQuery = useTeams(sport).query;
  usePolling(query);

  return (
    <Screen
      title="Standings"
      isTab
      width="wide"
      query={query}
      headerRight={<SportToggle value={sport} onChange={setSport} />}
    >
      <QueryContent query={query}>
        {(list) => (
          <QueryContent query={teamsQuery}>
            {() => <ConferenceStandings {...list} sport={sport} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

import type { ConferenceTournamentQuery } from "@chalkline/core/schemas/tournament";
import { StyleSheet, View } from "react-native";

import { ChampionCard } from "@/components/bracket/ChampionCard";
import { GamesByDay } from "@/components/bracket/GamesByDay";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useTeams } from "@/hooks/useTeams";
import { useGetConferenceTournamentQuery } from "@/slices/tournament";

/** A conference's tournament by day, with its champion. It renders nothing until it has games. */
export function ConferenceTournament({ sport, season, conferenceId }: ConferenceTournamentQuery) {
  const query = useGetConferenceTournamentQuery({ sport, season, conferenceId });
  const { getTeam } = useTeams(sport, season);
  const tournament = query.currentData;
  useDerivedPolling(query, tournament?.games);

  if (!tournament || tournament.games.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={tournament.name} />
      {tournament.championId && (
        <ChampionCard title="Tournament champion" champion={getTeam(tournament.championId)} />
      )}
      <GamesByDay games={tournament.games} getTeam={getTeam} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.gutter } });

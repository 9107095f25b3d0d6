import type { FollowedGames } from "@chalkline/core/schemas/follows";
import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { FollowedPlayerCard } from "@/components/follows/FollowedPlayerCard";
import { FollowedTeamCard } from "@/components/follows/FollowedTeamCard";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { usePolling } from "@/hooks/usePolling";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { QueryState } from "@/slices/api";
import { getTargetKey } from "@/slices/followQueue";
import type { ListedFollow } from "@/slices/follows";

const GAMES_UNAVAILABLE_MESSAGE =
  "Can’t load these teams’ games right now. Changes you make here sync when you’re back online.";

interface FollowListProps {
  follows: ListedFollow[];
  gamesQuery: QueryState<FollowedGames>;
}

/** Lists teams, those that are playing first, and then players. */
export function FollowList({ follows, gamesQuery }: FollowListProps) {
  const listRef = useRef<SectionList<ListedFollow, { key: string }>>(null);
  const gamesByTeamId = new Map(
    gamesQuery.currentData?.games.map(({ teamId, game }) => [teamId, game]),
  );
  const playerGames = gamesQuery.currentData?.playerGames ?? [];
  useScrollToTop(listRef);
  usePolling(gamesQuery, [...gamesByTeamId.values(), ...playerGames.map(({ game }) => game)]);

  const isLive = (follow: ListedFollow) => gamesByTeamId.get(follow.targetId)?.status === "live";
  const teams = follows
    .filter((follow) => follow.targetType === "team")
    .sort((first, second) => Number(isLive(second)) - Number(isLive(first)));
  const players = follows.filter((follow) => follow.player !== null);
  const sections = [
    { key: "Teams", data: teams },
    { key: "Players", data: players },
  ];
  const areGamesUnavailable = teams.length > 0 && !gamesQuery.currentData && !!gamesQuery.error;

  return (
    <SectionList
      ref={listRef}
      {...usePullToRefresh(gamesQuery.refetch)}
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={getTargetKey}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <View style={styles.item}>
          <SectionHeader title={section.key} />
        </View>
      )}
      renderItem={({ item: { targetId, player } }) => (
        <View style={styles.item}>
          {player ? (
            <FollowedPlayerCard
              playerId={targetId}
              player={player}
              todayGames={playerGames.filter(({ playerId }) => playerId === targetId)}
            />
          ) : (
            <FollowedTeamCard teamId={targetId} game={gamesByTeamId.get(targetId)} />
          )}
        </View>
      )}
      ListHeaderComponent={
        areGamesUnavailable ? <Notice tone="warning" message={GAMES_UNAVAILABLE_MESSAGE} /> : null
      }
      ListFooterComponent={
        <Text variant="meta" color="secondary" style={styles.hint}>
          Swipe left or tap the star to unfollow.
        </Text>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.section },
  item: { paddingBottom: SPACING.gap },
  hint: { marginTop: SPACING.gap, textAlign: "center" },
});

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { OtherSportOffers } from "@/components/follows/OtherSportOffers";
import { TeamPickerList } from "@/components/follows/TeamPickerList";
import { Button } from "@/components/ui/Button";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { SportToggle } from "@/components/ui/SportToggle";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useFollowedIds } from "@/hooks/useFollowedIds";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { formatQuantity } from "@/utils/formatQuantity";

function describeFollowCount(teamCount: number): string {
  if (teamCount === 0) return "Tap a team to follow it";
  return `Following ${formatQuantity(teamCount, "team")}`;
}

export function TeamPickerScreen({ navigation }: ScreenProps<"TeamPicker">) {
  const [sport, setSport] = useSport();
  const [searchText, setSearchText] = useState("");
  const { query } = useTeams(sport);
  const followedTeamIds = useFollowedIds("team");

  const footer = (
    <>
      {followedTeamIds.size > 0 && <OtherSportOffers maxCount={1} />}
      <View style={styles.footer}>
        <Text variant="label" aria-live="polite" style={styles.count}>
          {describeFollowCount(followedTeamIds.size)}
        </Text>
        <Button label="Done" onPress={() => navigation.goBack()} style={styles.done} />
      </View>
    </>
  );
  const skeleton = (
    <View style={styles.controls}>
      <SkeletonRows />
    </View>
  );

  return (
    <Screen title="Follow teams" isScrollable={false} query={query} footer={footer}>
      <View style={styles.controls}>
        <SportToggle value={sport} onChange={setSport} />
        <SearchField label="Search teams" value={searchText} onChangeText={setSearchText} />
      </View>
      <QueryContent query={query} skeleton={skeleton}>
        {(directory) => (
          // The key returns the list to its top.
          <TeamPickerList key={sport + searchText} directory={directory} searchText={searchText} />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.gap, padding: SPACING.gutter, paddingBottom: SPACING.tight },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  count: { flex: 1 },
  done: { minWidth: 104 },
});

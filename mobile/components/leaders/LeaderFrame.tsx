import type { LeaderSummaryQuery } from "@chalkline/core/schemas/leaders";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { LeaderParams } from "@/components/leaders/leaderParams";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { Chip } from "@/components/ui/Chip";
import { ConferenceSheet } from "@/components/ui/ConferenceSheet";
import { Screen } from "@/components/ui/Screen";
import { type ContentWidth, SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useTeams } from "@/hooks/useTeams";
import type { QueryState } from "@/slices/api";

interface LeaderFrameProps {
  title: string;
  width?: ContentWidth;
  scope: LeaderSummaryQuery;
  query: QueryState<{ season: number }>;
  onChange: (params: LeaderParams) => void;
  /** The screen's own controls, above the filters. */
  controls: ReactNode;
  children: ReactNode;
}

/** A leaders screen with its season, subject and conference filters. It polls `query`. */
export function LeaderFrame({
  scope,
  query,
  onChange,
  controls,
  children,
  ...screenProps
}: LeaderFrameProps) {
  const { conferences, seasons, query: teamsQuery } = useTeams(scope.sport, scope.season);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useDerivedPolling(query);

  const { subject, conferenceId } = scope;
  const season = scope.season ?? (query.currentData ?? teamsQuery.currentData)?.season;
  return (
    <Screen
      {...screenProps}
      query={query}
      headerRight={
        season !== undefined && (
          <SeasonPicker
            seasons={seasons}
            value={season}
            onSelect={(value) => onChange({ season: value })}
          />
        )
      }
    >
      <View style={styles.filters}>
        {controls}
        <View style={styles.chips}>
          <View style={styles.chips}>
            <Chip
              label="Players"
              isSelected={subject !== "teams"}
              onPress={() => onChange({ subject: undefined })}
            />
            <Chip
              label="Teams"
              isSelected={subject === "teams"}
              onPress={() => onChange({ subject: "teams" })}
            />
          </View>
          <View style={styles.chips}>
            <Chip
              label="Nation"
              isSelected={!conferenceId}
              onPress={() => onChange({ conferenceId: undefined })}
            />
            <Chip
              label={conferences.find(({ id }) => id === conferenceId)?.name ?? "Conference"}
              hasMenu
              isSelected={conferenceId !== undefined}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
        </View>
      </View>
      {children}
      <ConferenceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        conferences={conferences}
        value={conferenceId}
        onSelect={(id) => onChange({ sport: scope.sport, conferenceId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.tight, marginBottom: -SPACING.gap },
  chips: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.tight },
});

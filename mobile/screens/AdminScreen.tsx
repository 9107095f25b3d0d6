import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { AdminGate } from "@/components/admin/AdminGate";
import { DESK_GROUPS } from "@/components/admin/deskGroups";
import { StatusPill } from "@/components/admin/StatusPill";
import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { SPACING } from "@/constants/layout";
import { useListAdminRecapsInfiniteQuery } from "@/slices/adminRecaps";
import { useGetClaimQueueInfiniteQuery } from "@/slices/claims";

function PendingClaimsPill() {
  const { currentData } = useGetClaimQueueInfiniteQuery("pending");
  if (!currentData?.pages[0]?.claims.length) return null;
  return <StatusPill tone="pending" label="Waiting" />;
}

function FlaggedRecapsPill() {
  const { currentData } = useListAdminRecapsInfiniteQuery({ state: "flagged" });
  if (!currentData?.pages[0]?.recaps.length) return null;
  return <StatusPill tone="warning" label="Review" />;
}

/** Marks the rows behind which work is waiting. */
const PILLS_BY_ROUTE: Partial<Record<string, ReactNode>> = {
  AdminClaims: <PendingClaimsPill />,
  AdminRecaps: <FlaggedRecapsPill />,
};

export function AdminScreen({ navigation }: ScreenProps<"Admin">) {
  return (
    <AdminGate>
      <Screen title="Admin">
        <View style={styles.groups}>
          {DESK_GROUPS.map(({ title, rows }) => (
            <View key={title} style={styles.group}>
              <SettingsGroup title={title}>
                {rows.map(({ route, ...row }) => (
                  <SettingsRow
                    key={route}
                    {...row}
                    control={PILLS_BY_ROUTE[route]}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </SettingsGroup>
            </View>
          ))}
        </View>
      </Screen>
    </AdminGate>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gutter },
  group: { flexGrow: 1, flexBasis: 288 },
});

import { formatLongDate } from "@chalkline/core/format/dates";
import type { User } from "@chalkline/core/schemas/accounts";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/account/Avatar";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

export function AccountSummary({ user }: { user: User }) {
  const joinedLabel = `Joined ${formatLongDate(user.createdAt)}`;
  return (
    <View style={styles.row}>
      <Avatar email={user.email} size={52} />
      <View style={styles.labels}>
        <Text variant="cardTitle">{user.email}</Text>
        <Text variant="small" color="secondary">
          {user.role === "admin" ? `Admin · ${joinedLabel}` : joinedLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.medium, padding: SPACING.gutter },
  labels: { flex: 1 },
});

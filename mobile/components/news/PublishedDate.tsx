import { formatRelativeDate, getLocalDate } from "@chalkline/core/format/dates";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";

export function PublishedDate({
  publishedAt,
  note,
}: {
  publishedAt: string | null;
  note?: string;
}) {
  const today = useToday();
  const date = publishedAt ? formatRelativeDate(getLocalDate(publishedAt), today) : "Not published";
  return (
    <View style={styles.row}>
      <Icon name="time-outline" size={14} color="secondary" />
      <Text variant="meta" color="secondary" style={styles.label}>
        {note ? `${date} · ${note}` : date}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  label: { flex: 1 },
});

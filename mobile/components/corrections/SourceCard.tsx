import { formatUpdateTime } from "@chalkline/core/dates";
import type { SourceHealth } from "@chalkline/core/schemas/corrections";
import { View } from "react-native";

import { AdminCard } from "@/components/admin/AdminCard";
import { StatusPill } from "@/components/admin/StatusPill";
import { formatQuantity } from "@/components/corrections/labels";
import { getSourceState } from "@/components/corrections/sourceState";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const STATE_PILLS = {
  active: { tone: "success", label: "Active" },
  failing: { tone: "failure", label: "Failing" },
  idle: { tone: "neutral", label: "Idle" },
} as const;

export function SourceCard({ source, now }: { source: SourceHealth; now: number }) {
  const styles = useStyles();
  const { kind, name, lastSuccessAt, lastErrorAt, lastError, errorCount } = source;
  const isNational = kind === "pulled";
  return (
    <AdminCard
      title={isNational ? "National feed" : name}
      subtitle={
        lastSuccessAt ? `Last success ${formatUpdateTime(lastSuccessAt, now)}` : "No success yet"
      }
      leading={
        <IconTile icon={isNational ? "globe" : "radio"} accent={isNational ? "blue" : "teal"} />
      }
      status={<StatusPill {...STATE_PILLS[getSourceState(source, now)]} />}
    >
      {lastErrorAt !== null && (
        <View style={styles.error}>
          <Text variant="caption" color="secondary">
            {formatQuantity(errorCount, "error")} · latest {formatUpdateTime(lastErrorAt, now)}
          </Text>
          <Text selectable variant="small">
            {lastError}
          </Text>
        </View>
      )}
    </AdminCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  error: { gap: SPACING.tight, padding: 10, borderRadius: 8, backgroundColor: colors.inset },
}));

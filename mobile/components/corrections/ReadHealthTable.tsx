import { READ_KIND_LABELS, READ_KINDS } from "@chalkline/core/feeds/readKinds";
import { formatUpdateTime } from "@chalkline/core/format/dates";
import { SPORT_LABELS, SPORTS } from "@chalkline/core/games/sports";
import type { ReadHealth } from "@chalkline/core/schemas/corrections";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const UNREAD_CELL = { icon: "ellipse-outline", color: "secondary", label: "Not read" } as const;
const STATE_CELLS = {
  active: { icon: "checkmark-circle", color: "win", label: "Working" },
  failing: { icon: "close-circle", color: "loss", label: "Failing" },
  idle: UNREAD_CELL,
  off: UNREAD_CELL,
} as const;

function StateCell({ sport, kind, state }: Pick<ReadHealth, "sport" | "kind" | "state">) {
  const styles = useStyles();
  const { icon, color, label } = STATE_CELLS[state];
  return (
    <View
      accessible
      role="group"
      aria-label={`${READ_KIND_LABELS[kind]} for ${sport}: ${label}`}
      style={styles.cell}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="smallLabel" color={color} style={styles.cellLabel}>
        {label}
      </Text>
    </View>
  );
}

function describeFailure(
  { sport, kind, failingSince, lastError }: ReadHealth,
  now: number,
): string {
  const since = formatUpdateTime(failingSince ?? now, now);
  return `${READ_KIND_LABELS[kind]} for ${sport} have failed since ${since}. ${lastError}`;
}

/** The national feed's state by kind of read and sport, and the error of each failing one. */
export function ReadHealthTable({ reads, now }: { reads: ReadHealth[]; now: number }) {
  const styles = useStyles();
  return (
    <>
      <View>
        <View aria-hidden style={styles.row}>
          {["Read", ...SPORTS.map((sport) => SPORT_LABELS[sport])].map((heading) => (
            <Text key={heading} variant="caption" color="secondary" style={styles.column}>
              {heading}
            </Text>
          ))}
        </View>
        {READ_KINDS.map((kind) => (
          <View key={kind} style={[styles.row, styles.divided]}>
            <Text variant="small" style={styles.column}>
              {READ_KIND_LABELS[kind]}
            </Text>
            {SPORTS.map((sport) => {
              const read = reads.find((entry) => entry.kind === kind && entry.sport === sport);
              return (
                <StateCell key={sport} sport={sport} kind={kind} state={read?.state ?? "idle"} />
              );
            })}
          </View>
        ))}
      </View>
      {reads
        .filter(({ state }) => state === "failing")
        .map((read) => (
          <Notice key={read.sport + read.kind} tone="error" message={describeFailure(read, now)} />
        ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.gap },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  column: { flex: 1 },
  cell: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  cellLabel: { flexShrink: 1 },
}));

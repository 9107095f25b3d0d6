import { formatUpdateTime } from "@chalkline/core/format/dates";
import type { SourceHealth } from "@chalkline/core/schemas/corrections";

import { AdminCard } from "@/components/admin/AdminCard";
import { InsetBox } from "@/components/admin/InsetBox";
import { StatusPill } from "@/components/admin/StatusPill";
import { formatQuantity } from "@/components/corrections/labels";
import { getSourceState } from "@/components/corrections/sourceState";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";

const STATE_PILLS = {
  active: { tone: "success", label: "Active" },
  failing: { tone: "failure", label: "Failing" },
  idle: { tone: "neutral", label: "Idle" },
} as const;

export function SourceCard({ source, now }: { source: SourceHealth; now: number }) {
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
        <InsetBox>
          <Text variant="caption" color="secondary">
            {formatQuantity(errorCount, "error")} · latest {formatUpdateTime(lastErrorAt, now)}
          </Text>
          <Text selectable variant="small">
            {lastError}
          </Text>
        </InsetBox>
      )}
    </AdminCard>
  );
}

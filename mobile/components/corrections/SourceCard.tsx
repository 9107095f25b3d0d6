import { formatUpdateTime } from "@chalkline/core/format/dates";
import type { SourceHealth } from "@chalkline/core/schemas/corrections";
import type { ReactNode } from "react";

import { AdminCard } from "@/components/admin/AdminCard";
import { InsetBox } from "@/components/admin/InsetBox";
import { StatusPill } from "@/components/admin/StatusPill";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { formatQuantity } from "@/utils/formatQuantity";

const STATE_PILLS = {
  active: { tone: "success", label: "Active" },
  failing: { tone: "failure", label: "Failing" },
  idle: { tone: "neutral", label: "Idle" },
  off: { tone: "neutral", label: "Off" },
  revoked: { tone: "neutral", label: "Revoked" },
} as const;

interface SourceCardProps {
  source: SourceHealth;
  now: number;
  children?: ReactNode;
}

export function SourceCard({ source, now, children }: SourceCardProps) {
  const { kind, name, state, lastSuccessAt, lastErrorAt, lastError, errorCount } = source;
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
      status={<StatusPill {...STATE_PILLS[state === "off" && !isNational ? "revoked" : state]} />}
    >
      {children}
      {lastErrorAt !== null && state !== "off" && (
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

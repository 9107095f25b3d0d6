import type { IconName } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import type { AccentName } from "@/constants/theme";

const TONES = {
  pending: { accent: "amber", icon: "time" },
  warning: { accent: "amber", icon: "flag" },
  success: { accent: "green", icon: "checkmark-circle" },
  failure: { accent: "red", icon: "close-circle" },
  edited: { accent: "violet", icon: "pencil" },
  neutral: { accent: "slate" },
} satisfies Record<string, { accent: AccentName; icon?: IconName }>;

export type StatusTone = keyof typeof TONES;

export function StatusPill({ tone, label }: { tone: StatusTone; label: string }) {
  return <Pill label={label} {...TONES[tone]} />;
}

import type { TimeInputProps } from "@/components/corrections/clockTime";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const { isDark, colors } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      // The value is empty while a part of the time is being retyped.
      onChange={({ target }) => onChange(target.value || value)}
      style={{
        boxSizing: "border-box",
        height: MIN_TOUCH_SIZE,
        paddingInline: SPACING.gap,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.control,
        background: colors.card,
        color: colors.text,
        colorScheme: isDark ? "dark" : "light",
        font: "16px -apple-system, 'Segoe UI', Roboto, Helvetica, sans-serif",
      }}
    />
  );
}

import { Text } from "@/components/ui/Text";

/** A team's seed inside a `Text`, before its name. */
export function SeedPrefix({ seed }: { seed: number | null }) {
  if (seed === null) return null;
  return <Text variant="meta" color="secondary">{`${seed}\u00A0`}</Text>;
}

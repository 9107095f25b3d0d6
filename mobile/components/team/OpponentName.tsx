import type { Site } from "@chalkline/core/rankings/sites";

import { Text } from "@/components/ui/Text";

interface OpponentNameProps {
  name: string;
  site: Site;
  pollRank?: number | null;
}

/** "at #3 Texas" or "vs Duke" */
export function OpponentName({ name, site, pollRank }: OpponentNameProps) {
  return (
    <Text variant="label">
      <Text variant="small" color="secondary">
        {site === "away" ? "at " : "vs "}
        {pollRank ? `#${pollRank} ` : ""}
      </Text>
      {name}
    </Text>
  );
}

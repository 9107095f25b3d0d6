import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import type { RecordDifference } from "@chalkline/core/schemas/teams";

import { Notice } from "@/components/ui/Notice";

export function RecordNotice({ official, counted, throughDate }: RecordDifference) {
  return (
    <Notice
      message={`The record follows the NCAA’s ${formatRecord(official)} through ${formatMonthDay(throughDate)}. The games listed here add up to ${formatRecord(counted)} by then.`}
    />
  );
}

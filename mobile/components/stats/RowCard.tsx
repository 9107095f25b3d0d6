import { Children, type ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";

/** A card whose `children` are rows with a line between them. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

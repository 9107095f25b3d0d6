import type { ReactNode } from "react";

import type { Point } from "@/components/bracket/layout";

export interface WheelAreaProps {
  onWheel: (deltaX: number, zoomFactor: number, focus: Point) => void;
  children: ReactNode;
}

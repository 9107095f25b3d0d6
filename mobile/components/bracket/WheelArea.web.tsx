import { type CSSProperties, useEffect, useRef } from "react";

import type { WheelAreaProps } from "@/components/bracket/wheelAreaProps";

const WHEEL_ZOOM_RATE = 0.002;
/** A trackpad pinch arrives as wheel events with `ctrlKey` and small deltas. */
const PINCH_ZOOM_RATE = 0.01;

// With "hidden" instead of "clip", the browser would scroll the area to a focused node.
const AREA_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  overflow: "clip",
  cursor: "grab",
};

export function WheelArea({ onWheel, children }: WheelAreaProps) {
  const areaRef = useRef<HTMLDivElement>(null);

  // React's own wheel listener is passive, and so cannot stop the page from zooming.
  useEffect(() => {
    const area = areaRef.current;
    if (!area) return;
    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = area.getBoundingClientRect();
      const zoomFactor = Math.exp(
        -event.deltaY * (event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE),
      );
      onWheel(event.deltaX, zoomFactor, { x: event.clientX - left, y: event.clientY - top });
    };
    area.addEventListener("wheel", handleWheel, { passive: false });
    return () => area.removeEventListener("wheel", handleWheel);
  }, [onWheel]);

  return (
    <div ref={areaRef} style={AREA_STYLE}>
      {children}
    </div>
  );
}

import { useEffect, useState } from "react";

const WHOLE_LIST_DISTANCE = 100_000;

/** Renders every row once the user presses Tab, which follows DOM order and skips recycled rows. */
export function useListDrawDistance(): number | undefined {
  const [drawDistance, setDrawDistance] = useState<number>();
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent) {
      if (key === "Tab") setDrawDistance(WHOLE_LIST_DISTANCE);
    }
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, []);
  return drawDistance;
}

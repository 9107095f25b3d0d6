import { useEffect, useState } from "react";

/** False for a component's first frame, so that heavy content does not delay what is above it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}

import { useRef, useState } from "react";
import type { LayoutRectangle } from "react-native";

/** Tracks whether the header card's score, which is in the middle of its band, has scrolled away. */
export function useScoreVisibility() {
  const [isScoreHidden, setIsScoreHidden] = useState(false);
  const scoreOffsetRef = useRef(Infinity);
  return {
    isScoreHidden,
    handleScoreboardLayout: ({ y, height }: LayoutRectangle) => {
      scoreOffsetRef.current = y + height / 2;
    },
    handleScroll: (offset: number) => setIsScoreHidden(offset > scoreOffsetRef.current),
  };
}

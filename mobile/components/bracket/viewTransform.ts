import type { Point, Size } from "@/components/bracket/layout";

/** A tree, and the viewport that shows it. */
export interface Frame {
  tree: Size;
  viewport: Size;
}

/** Maps a point of the tree to the viewport: `point * scale + (x, y)`. */
export interface ViewTransform extends Point {
  scale: number;
}

const MIN_SCALE = 0.4;
export const MAX_SCALE = 1.6;

export function getFitScale({ tree, viewport }: Frame): number {
  "worklet";
  return Math.min(1, viewport.width / tree.width, viewport.height / tree.height);
}

/** Centres content that fits, and otherwise keeps the viewport covered by it. */
export function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  "worklet";
  const freeLength = viewportLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : Math.min(0, Math.max(freeLength, offset));
}

export function clampTransform(
  { x, y, scale }: ViewTransform,
  { tree, viewport }: Frame,
): ViewTransform {
  "worklet";
  return {
    x: clampOffset(x, tree.width * scale, viewport.width),
    y: clampOffset(y, tree.height * scale, viewport.height),
    scale,
  };
}

/** Scales by `factor` while the tree's point under `focus` stays there. */
export function zoomAround(
  transform: ViewTransform,
  factor: number,
  focus: Point,
  frame: Frame,
): ViewTransform {
  "worklet";
  // On a phone, the whole tree fits only below MIN_SCALE.
  const minScale = Math.min(MIN_SCALE, getFitScale(frame));
  const scale = Math.min(MAX_SCALE, Math.max(minScale, transform.scale * factor));
  const ratio = scale / transform.scale;
  const x = focus.x - (focus.x - transform.x) * ratio;
  const y = focus.y - (focus.y - transform.y) * ratio;
  return clampTransform({ x, y, scale }, frame);
}

export function centerOn(point: Point, scale: number, frame: Frame): ViewTransform {
  const x = frame.viewport.width / 2 - point.x * scale;
  const y = frame.viewport.height / 2 - point.y * scale;
  return clampTransform({ x, y, scale }, frame);
}

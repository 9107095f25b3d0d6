import { type Point, TREE_SIZE } from "@/components/bracket/layout";

export interface Size {
  width: number;
  height: number;
}

/** Maps a point of the tree to the viewport: `point * scale + (x, y)`. */
export interface ViewTransform extends Point {
  scale: number;
}

const MIN_SCALE = 0.4;
const MAX_SCALE = 1.6;
const MIN_READABLE_SCALE = 0.65;
const CLOSE_UP_SCALE = 0.85;
/** Room below the tree, so that its last row can be moved clear of the zoom buttons. */
const CONTROLS_HEIGHT = 60;

export function getFitScale(viewport: Size): number {
  "worklet";
  return Math.min(
    1,
    viewport.width / TREE_SIZE.width,
    (viewport.height - CONTROLS_HEIGHT) / TREE_SIZE.height,
  );
}

/** Shows all five rounds where they stay readable, and otherwise about one. */
export function getOpeningScale(viewport: Size): number {
  const fullWidthScale = Math.min(1, viewport.width / TREE_SIZE.width);
  return fullWidthScale >= MIN_READABLE_SCALE ? fullWidthScale : CLOSE_UP_SCALE;
}

/** Centres content that fits, and otherwise keeps the viewport covered by it. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  "worklet";
  const freeLength = viewportLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : Math.min(0, Math.max(freeLength, offset));
}

export function clampTransform({ x, y, scale }: ViewTransform, viewport: Size): ViewTransform {
  "worklet";
  return {
    x: clampOffset(x, TREE_SIZE.width * scale, viewport.width),
    y: clampOffset(y, TREE_SIZE.height * scale + CONTROLS_HEIGHT, viewport.height),
    scale,
  };
}

/** Scales by `factor` while the tree's point under `focus` stays there. */
export function zoomAround(
  transform: ViewTransform,
  factor: number,
  focus: Point,
  viewport: Size,
): ViewTransform {
  "worklet";
  // On a phone, the whole tree fits only below MIN_SCALE.
  const minScale = Math.min(MIN_SCALE, getFitScale(viewport));
  const scale = Math.min(MAX_SCALE, Math.max(minScale, transform.scale * factor));
  const ratio = scale / transform.scale;
  const x = focus.x - (focus.x - transform.x) * ratio;
  const y = focus.y - (focus.y - transform.y) * ratio;
  return clampTransform({ x, y, scale }, viewport);
}

export function centerOn(point: Point, scale: number, viewport: Size): ViewTransform {
  const x = viewport.width / 2 - point.x * scale;
  const y = viewport.height / 2 - point.y * scale;
  return clampTransform({ x, y, scale }, viewport);
}

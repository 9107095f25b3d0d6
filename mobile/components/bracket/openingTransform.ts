import { getCardCenter, NODE_HEIGHT, NODE_WIDTH, type Point } from "@/components/bracket/layout";
import {
  centerOn,
  clampOffset,
  type Frame,
  getFitScale,
  MAX_SCALE,
  type ViewTransform,
} from "@/components/bracket/viewTransform";

const MIN_WHOLE_TREE_SCALE = 0.6;
const MIN_CLOSE_UP_SCALE = 0.75;
const SCALE_STEP = 0.01;
const OFFSET_STEP = 4;

/** One axis of a tree, in the viewport's units. */
interface Axis {
  cardStarts: number[];
  focusStart: number;
  cardLength: number;
  treeLength: number;
  viewportLength: number;
}

/**
 * An offset that shows the focused card whole and cuts no other: the tree's start, where its
 * headings are, or else the one nearest to centring the card.
 */
function findUncutOffset(axis: Axis): number | undefined {
  const { cardStarts, focusStart, cardLength, treeLength, viewportLength } = axis;
  const isCut = (start: number) =>
    [0, viewportLength].some((edge) => start < edge && edge < start + cardLength);
  const maxShift = (viewportLength - cardLength) / 2;
  if (maxShift < 0) return undefined;

  const offsets = focusStart + cardLength <= viewportLength ? [0] : [];
  for (let shift = 0; shift <= maxShift; shift += OFFSET_STEP)
    offsets.push(maxShift - focusStart + shift, maxShift - focusStart - shift);
  return offsets
    .map((offset) => clampOffset(offset, treeLength, viewportLength))
    .find((offset) => !cardStarts.some((start) => isCut(start + offset)));
}

function findUncutTransform(
  origins: Point[],
  focus: Point,
  scale: number,
  { tree, viewport }: Frame,
) {
  const x = findUncutOffset({
    cardStarts: origins.map((origin) => origin.x * scale),
    focusStart: focus.x * scale,
    cardLength: NODE_WIDTH * scale,
    treeLength: tree.width * scale,
    viewportLength: viewport.width,
  });
  if (x === undefined) return undefined;

  const isInShownColumn = (origin: Point) =>
    origin.x * scale + x >= 0 && origin.x * scale + x < viewport.width;
  const y = findUncutOffset({
    cardStarts: origins.filter(isInShownColumn).map((origin) => origin.y * scale),
    focusStart: focus.y * scale,
    cardLength: NODE_HEIGHT * scale,
    treeLength: tree.height * scale,
    viewportLength: viewport.height,
  });
  return y === undefined ? undefined : { x, y, scale };
}

/**
 * Shows the whole tree where it stays readable. Otherwise it shows the most around the card at
 * `focus` that it can without cutting one of the cards at `origins`.
 */
export function findOpeningTransform(origins: Point[], focus: Point, frame: Frame): ViewTransform {
  const wholeTree = centerOn(getCardCenter(focus), getFitScale(frame), frame);
  if (wholeTree.scale >= MIN_WHOLE_TREE_SCALE) return wholeTree;
  // A card that is alone in its column opens beside the next column, which needs a smaller scale.
  const isAlone = origins.filter((origin) => origin.x === focus.x).length === 1;
  const minScale = isAlone ? MIN_WHOLE_TREE_SCALE : MIN_CLOSE_UP_SCALE;
  for (let scale = minScale; scale <= MAX_SCALE; scale += SCALE_STEP) {
    const transform = findUncutTransform(origins, focus, scale, frame);
    if (transform) return transform;
  }
  return wholeTree;
}

export const DONUT_SIZE = 216;
export const RING_WIDTH = 20;

const CENTER = DONUT_SIZE / 2;
const RADIUS = (DONUT_SIZE - RING_WIDTH) / 2;
export const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const GAP_TURNS = 3 / CIRCUMFERENCE;
/** A smaller slice would vanish in the gaps beside it. */
const MIN_SLICE_TURNS = 2 * GAP_TURNS;
/** Makes the ring a 44 pt target. */
const TOUCH_TOLERANCE = 22;

/** Angles are in turns, clockwise from the top. */
export interface Arc {
  start: number;
  end: number;
}

/** Divides the ring in proportion to the positive `amounts`, without gaps. */
export function divideRing(amounts: readonly number[]): Arc[] {
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  const sizes = amounts.map((amount) => Math.max(amount / total, MIN_SLICE_TURNS));
  const totalSize = sizes.reduce((sum, size) => sum + size, 0);
  let end = 0;
  return sizes.map((size) => {
    const start = end;
    end += size / totalSize;
    return { start, end };
  });
}

export function insetArc({ start, end }: Arc): Arc {
  const inset = end - start < 1 ? GAP_TURNS / 2 : 0;
  return { start: start + inset, end: end - inset };
}

function formatPoint(turns: number): string {
  const angle = turns * 2 * Math.PI;
  const point = [CENTER + RADIUS * Math.sin(angle), CENTER - RADIUS * Math.cos(angle)];
  return point.map((coordinate) => coordinate.toFixed(2)).join(' ');
}

/** Draws two halves, because one SVG arc cannot be a full circle. */
export function createArcPath({ start, end }: Arc): string {
  const arcTo = `A${RADIUS} ${RADIUS} 0 0 1`;
  return `M${formatPoint(start)}${arcTo} ${formatPoint((start + end) / 2)}${arcTo} ${formatPoint(end)}`;
}

/** Returns the index of the arc at a point of the chart, or -1 away from the ring. */
export function findArcIndex(arcs: readonly Arc[], x: number, y: number): number {
  if (Math.abs(Math.hypot(x - CENTER, y - CENTER) - RADIUS) > TOUCH_TOLERANCE) return -1;
  const turns = (Math.atan2(x - CENTER, CENTER - y) / (2 * Math.PI) + 1) % 1;
  return arcs.findIndex(({ end }) => turns < end);
}

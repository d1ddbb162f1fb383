import type { Box } from "../../evidence";

export interface Point {
  x: number;
  y: number;
}

/** Andrew's monotone chain algorithm. */
export function computeConvexHull(points: Point[]): Point[] {
  const sortedPoints = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [...computeHalfHull(sortedPoints), ...computeHalfHull(sortedPoints.toReversed())];
}

function computeHalfHull(sortedPoints: Point[]): Point[] {
  const hull: Point[] = [];
  for (const point of sortedPoints) {
    while (isConcaveTurn(hull.at(-2), hull.at(-1), point)) hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

function isConcaveTurn(a: Point | undefined, b: Point | undefined, c: Point): boolean {
  if (!a || !b) return false;
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x) <= 0;
}

/** The smallest box around `points` whose baseline has the direction `angle`. */
export function fitBoxAtAngle(points: Point[], angle: number): Box {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const along = measureRange(points.map(({ x, y }) => x * cos + y * sin));
  const across = measureRange(points.map(({ x, y }) => y * cos - x * sin));
  return {
    centerX: along.center * cos - across.center * sin,
    centerY: along.center * sin + across.center * cos,
    width: along.length,
    height: across.length,
    angle,
  };
}

function measureRange(values: number[]): { center: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/** The smallest box around the convex `hull`, with its longer side as the baseline. */
export function fitMinimumAreaBox(hull: Point[]): Box {
  const smallest = hull
    .map((point, index) => {
      const previous = hull.at(index - 1) ?? point;
      return fitBoxAtAngle(hull, Math.atan2(point.y - previous.y, point.x - previous.x));
    })
    .reduce((best, box) => (box.width * box.height < best.width * best.height ? box : best));
  const angle = smallest.width < smallest.height ? smallest.angle + Math.PI / 2 : smallest.angle;
  return fitBoxAtAngle(hull, normalizeAxisAngle(angle));
}

/** Maps the direction of an undirected axis to the range from -π/2 to π/2. */
export function normalizeAxisAngle(angle: number): number {
  return angle - Math.PI * Math.round(angle / Math.PI);
}

/** The mean axis of `boxes`, weighted by elongation. Doubling the angles makes ±π/2 agree. */
export function computeMeanAngle(boxes: Box[]): number {
  let x = 0;
  let y = 0;
  for (const { width, height, angle } of boxes) {
    x += (width - height) * Math.cos(2 * angle);
    y += (width - height) * Math.sin(2 * angle);
  }
  return Math.atan2(y, x) / 2;
}

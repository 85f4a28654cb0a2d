import type { Point } from '@/utils/mercator';

import { getScreenPoint, type Projection } from './projection';

/** Projects `line`, a space-separated list of `lng,lat` pairs. */
export function projectLine(line: string, projection: Projection): Point[] {
  return line.split(' ').map((pair) => {
    const [lng = 0, lat = 0] = pair.split(',').map(Number);
    return getScreenPoint({ lat, lng }, projection);
  });
}

export function buildStraightPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** Rounds each corner with a quadratic curve that ends at the midpoint of the next segment. */
export function buildCurvedPath(points: Point[], isClosed = false): string {
  const vertices = isClosed ? [...points, ...points.slice(0, 1)] : points;
  return vertices
    .map((point, index) => {
      const next = points[isClosed ? (index + 1) % points.length : index + 1] ?? point;
      const midpoint = `${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
      if (index > 0) {
        return `Q${point.x} ${point.y} ${midpoint}`;
      }
      return isClosed ? `M${midpoint}` : `M${point.x} ${point.y}L${midpoint}`;
    })
    .join('');
}

/** Scales `ring` about its centroid. */
export function scaleRing(ring: Point[], scale: number): Point[] {
  const centroidX = ring.reduce((sum, point) => sum + point.x, 0) / ring.length;
  const centroidY = ring.reduce((sum, point) => sum + point.y, 0) / ring.length;
  return ring.map(({ x, y }) => ({
    x: centroidX + (x - centroidX) * scale,
    y: centroidY + (y - centroidY) * scale,
  }));
}

import { projectPosition, type Camera } from './camera';
import type { Triangle } from './geometry/primitives';

/** Square points. Smaller triangles are invisible and only lengthen the path. */
const MIN_TRIANGLE_AREA = 0.4;

/** The SVG path that the triangles cover on screen. */
export function getSilhouettePath(triangles: Triangle[], camera: Camera): string {
  return triangles
    .map(({ vertices }) => {
      const [a, b, c] = vertices.map((vertex) => projectPosition(camera, vertex));
      const signedArea = ((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)) / 2;
      if (Math.abs(signedArea) < MIN_TRIANGLE_AREA) return '';
      // One winding for all triangles, or the non-zero fill rule would cancel overlapping ones.
      const corners = signedArea > 0 ? [a, b, c] : [a, c, b];
      return `M${corners.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
    })
    .join('');
}

import { getPerpendicular, subtractVectors, type Triangle } from './primitives';

export type VertexBuffers = { positions: Float32Array; normals: Float32Array; colours: Float32Array };

/** `#RRGGBB` as channels from 0 to 1. */
export function parseHexColour(hex: string): [number, number, number] {
  const value = Number.parseInt(hex.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

/** Non-indexed buffers with flat normals, so a whole vessel is one draw call. */
export function createVertexBuffers(triangles: Triangle[]): VertexBuffers {
  const positions = new Float32Array(triangles.length * 9);
  const normals = new Float32Array(triangles.length * 9);
  const colours = new Float32Array(triangles.length * 9);
  triangles.forEach(({ vertices, colour }, triangleIndex) => {
    const [a, b, c] = vertices;
    const normal = getPerpendicular(subtractVectors(b, a), subtractVectors(c, a));
    const channels = parseHexColour(colour);
    vertices.forEach((vertex, vertexIndex) => {
      const offset = triangleIndex * 9 + vertexIndex * 3;
      positions.set(vertex, offset);
      normals.set(normal, offset);
      colours.set(channels, offset);
    });
  });
  return { positions, normals, colours };
}

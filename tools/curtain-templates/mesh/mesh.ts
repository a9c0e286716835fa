/** x runs right, y down and z toward the room. Positions are metres; z = 0 is the rail's plane. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface Vertex extends Vector3 {
  /** Metres across the flat fabric. */
  across: number;
  /** Metres down the flat fabric. */
  down: number;
  /** The share of light that other meshes leave; 1 by default. */
  exposure: number;
  /** The share of backlight that the cloth behind this vertex passes; 0 by default. */
  transmittance: number;
  /** Metres to the nearest hole's edge. The surface is cut away where it is negative. */
  holeDistance: number;
}

export type VertexInput = Vector3 & Partial<Vertex>;

/** A grid of vertices in row-major order, with one array per attribute. */
export interface Mesh extends Record<keyof Vertex, Float64Array> {
  columnCount: number;
  rowCount: number;
}

export function createMesh(
  columnCount: number,
  rowCount: number,
  createVertex: (column: number, row: number) => VertexInput,
): Mesh {
  const vertexCount = columnCount * rowCount;
  const mesh: Mesh = {
    columnCount,
    rowCount,
    x: new Float64Array(vertexCount),
    y: new Float64Array(vertexCount),
    z: new Float64Array(vertexCount),
    across: new Float64Array(vertexCount),
    down: new Float64Array(vertexCount),
    exposure: new Float64Array(vertexCount),
    transmittance: new Float64Array(vertexCount),
    holeDistance: new Float64Array(vertexCount),
  };
  for (let index = 0; index < vertexCount; index++) {
    const row = Math.floor(index / columnCount);
    const vertex = createVertex(index % columnCount, row);
    mesh.x[index] = vertex.x;
    mesh.y[index] = vertex.y;
    mesh.z[index] = vertex.z;
    mesh.across[index] = vertex.across ?? 0;
    mesh.down[index] = vertex.down ?? vertex.y;
    mesh.exposure[index] = vertex.exposure ?? 1;
    mesh.transmittance[index] = vertex.transmittance ?? 0;
    mesh.holeDistance[index] = vertex.holeDistance ?? 1;
  }
  return mesh;
}

/** Samples a parametric surface: `u` runs from 0 to 1 along a row, and `v` down a column. */
export function createSurface(
  columnCount: number,
  rowCount: number,
  createVertex: (u: number, v: number) => VertexInput,
): Mesh {
  return createMesh(columnCount, rowCount, (column, row) =>
    createVertex(column / (columnCount - 1), row / (rowCount - 1)),
  );
}

export function getVertex(mesh: Mesh, column: number, row: number): Vertex {
  const index = row * mesh.columnCount + column;
  return {
    x: mesh.x[index],
    y: mesh.y[index],
    z: mesh.z[index],
    across: mesh.across[index],
    down: mesh.down[index],
    exposure: mesh.exposure[index],
    transmittance: mesh.transmittance[index],
    holeDistance: mesh.holeDistance[index],
  };
}

/** Returns a writable view of one attribute along a row. */
export function getRowValues(
  mesh: Mesh,
  attribute: keyof Vertex,
  row: number,
): Float64Array {
  const start = row * mesh.columnCount;
  return mesh[attribute].subarray(start, start + mesh.columnCount);
}

/** The unit normal. It points at the room where columns run right and rows run down. */
export function calculateNormal(mesh: Mesh, index: number): Vector3 {
  const { columnCount, x, y, z } = mesh;
  const column = index % columnCount;
  const left = column > 0 ? index - 1 : index;
  const right = column < columnCount - 1 ? index + 1 : index;
  const above = index >= columnCount ? index - columnCount : index;
  const below = index + columnCount < x.length ? index + columnCount : index;

  const rowX = x[right] - x[left];
  const rowY = y[right] - y[left];
  const rowZ = z[right] - z[left];
  const columnX = x[below] - x[above];
  const columnY = y[below] - y[above];
  const columnZ = z[below] - z[above];
  const normalX = rowY * columnZ - rowZ * columnY;
  const normalY = rowZ * columnX - rowX * columnZ;
  const normalZ = rowX * columnY - rowY * columnX;
  const length = Math.sqrt(normalX ** 2 + normalY ** 2 + normalZ ** 2);
  return { x: normalX / length, y: normalY / length, z: normalZ / length };
}

/** The normal of whichever side of the surface faces the room. */
export function orientTowardRoom(normal: Vector3): Vector3 {
  return normal.z < 0 ? { x: -normal.x, y: -normal.y, z: -normal.z } : normal;
}

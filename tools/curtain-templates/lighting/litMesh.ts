import { calculateNormal, type Mesh, type Vector3 } from '../mesh/mesh';

/** The offset of each value within the shading of one vertex, sample or texel. */
export const CHANNELS = {
  /** Irradiance with the key light on the left. */
  leftLight: 0,
  /** Irradiance with the key light on the right. */
  rightLight: 1,
  /** 0 where cloth faces the room, and 1 where it is seen edge-on. */
  rim: 2,
  transmission: 3,
  hardwareMask: 4,
  opacity: 5,
} as const;
export const CHANNEL_COUNT = Object.keys(CHANNELS).length;

interface VertexShading {
  leftLight: number;
  rightLight: number;
  rim?: number;
  transmission?: number;
  opacity?: number;
}

export interface LitMesh {
  mesh: Mesh;
  material: 'cloth' | 'metal';
  /** `CHANNEL_COUNT` values per vertex. */
  shading: Float32Array;
}

export function createLitMesh(
  mesh: Mesh,
  material: LitMesh['material'],
  shadeVertex: (index: number, normal: Vector3) => VertexShading,
): LitMesh {
  const { leftLight, rightLight, rim, transmission, hardwareMask, opacity } =
    CHANNELS;
  const shading = new Float32Array(mesh.x.length * CHANNEL_COUNT);
  for (let index = 0; index < mesh.x.length; index++) {
    const vertex = shadeVertex(index, calculateNormal(mesh, index));
    const start = index * CHANNEL_COUNT;
    shading[start + leftLight] = vertex.leftLight * mesh.exposure[index];
    shading[start + rightLight] = vertex.rightLight * mesh.exposure[index];
    shading[start + rim] = vertex.rim ?? 0;
    shading[start + transmission] = vertex.transmission ?? 0;
    shading[start + hardwareMask] = material === 'metal' ? 1 : 0;
    shading[start + opacity] = vertex.opacity ?? 1;
  }
  return { mesh, material, shading };
}

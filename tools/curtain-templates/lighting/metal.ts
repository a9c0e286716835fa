import { smoothstep } from '../math/scalar';
import { orientTowardRoom, type Mesh, type Vector3 } from '../mesh/mesh';
import { createLitMesh, type LitMesh } from './litMesh';

const AMBIENT_REFLECTION = 0.12;
/** Each reflection fades in between two values of the normal's y. */
const CEILING = { gain: 0.9, startY: 0.1, endY: -0.7 };
const FLOOR = { gain: 0.4, startY: 0.55, endY: 0.95 };
const HIGHLIGHT_NORMAL: Vector3 = { x: 0.15, y: -0.45, z: 0.88 };
const HIGHLIGHT_GAIN = 1.1;
const HIGHLIGHT_EXPONENT = 26;

function calculateReflection({ x, y, z }: Vector3): number {
  const alignment =
    x * HIGHLIGHT_NORMAL.x + y * HIGHLIGHT_NORMAL.y + z * HIGHLIGHT_NORMAL.z;
  return (
    AMBIENT_REFLECTION +
    CEILING.gain * smoothstep(CEILING.startY, CEILING.endY, y) +
    FLOOR.gain * smoothstep(FLOOR.startY, FLOOR.endY, y) +
    HIGHLIGHT_GAIN * Math.max(alignment, 0) ** HIGHLIGHT_EXPONENT
  );
}

/** Colourless reflections, which the renderer tints with the pole's finish. */
export function lightMetal(mesh: Mesh): LitMesh {
  return createLitMesh(mesh, 'metal', (_, normal) => {
    const reflection = calculateReflection(orientTowardRoom(normal));
    return { leftLight: reflection, rightLight: reflection };
  });
}

import type { CurtainTemplate } from '../../src/assets/curtain-templates/types';
import type { LitMesh } from './lighting/litMesh';

export interface Scene {
  meshes: LitMesh[];
  /** The parallel projection draws a point at x + shear × z. */
  shear: number;
  /** Adds the shadows that overlapping layers cast on each other. */
  hasContactShadows: boolean;
  /** The depth by which the renderer displaces the cloth for parallax. */
  getReliefM: (z: number, y: number) => number;
}

/** A template's metadata, which is cheap, and its scene, which is built only for a bake. */
export interface Recipe<Template extends CurtainTemplate = CurtainTemplate> {
  template: Template;
  buildScene: () => Scene;
}

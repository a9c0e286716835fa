import { BACKLIGHT_STAGE } from './backlightStage';
import { CLOTH_STAGE } from './clothStage';
import { COMPOSITE_STAGE } from './compositeStage';
import { FABRIC_STAGE } from './fabricStage';
import { PLACEMENT_STAGE } from './placementStage';
import { PROJECTION_STAGE } from './projectionStage';
import { REFLECTION_STAGE } from './reflectionStage';
import { SHADOW_STAGE } from './shadowStage';
import { TONE_STAGE } from './toneStage';

/**
 * Draws one piece of cloth. Its nine images, in the order that the stages declare them: the shadow,
 * cloth, light, surface and crease maps, three fabrics, and the blurred photo.
 */
export const CLOTH_SHADER = [
  PROJECTION_STAGE,
  TONE_STAGE,
  PLACEMENT_STAGE,
  CLOTH_STAGE,
  FABRIC_STAGE,
  REFLECTION_STAGE,
  BACKLIGHT_STAGE,
  SHADOW_STAGE,
  COMPOSITE_STAGE,
].join('');

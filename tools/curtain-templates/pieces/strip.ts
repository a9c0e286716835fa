import type {
  StripHeading,
  StripTemplate,
} from '../../../src/assets/curtain-templates/types';
import { EYELET, fitEyelets } from '../headings/eyelet';
import { PENCIL_PLEAT, SHEER_PENCIL_PLEAT } from '../headings/pencilPleat';
import { PINCH_PLEAT } from '../headings/pinchPleat';
import { WAVE } from '../headings/wave';
import { lightSheer, lightVerticalFolds } from '../lighting/cloth';
import type { LitMesh } from '../lighting/litMesh';
import { lightMetal } from '../lighting/metal';
import { buildRings } from '../mesh/hardware';
import type { Mesh } from '../mesh/mesh';
import type { Heading } from '../panel/panel';
import { listRowHeights } from '../panel/panelMesh';
import {
  buildStripMesh,
  PERIOD_FOLD_COUNT,
  STRIP_SHEAR,
} from '../panel/stripMesh';
import { createTemplate } from '../raster/templateGrid';
import type { Recipe } from '../recipe';

/** A higher gather ratio is a curtain of this fullness, partly opened. */
const MAX_FULLNESS = 2.3;
const DROP_M = 4.1;
/** The mesh extends past the last row of texels, because the renderer crops the hem. */
const MESH_DROP_M = 4.2;
const MAX_ROW_STEP_M = 0.045;

interface StripStyle {
  heading: Heading;
  /** Lights the cloth and adds its hardware. */
  createLitMeshes: (cloth: Mesh, seed: number) => LitMesh[];
}

interface StripOptions {
  name: string;
  headingName: StripHeading;
  gatherRatio: number;
  seed: number;
}

function lightWithRings(cloth: Mesh, seed: number): LitMesh[] {
  return [
    lightVerticalFolds(cloth),
    ...buildRings(cloth, seed).map(lightMetal),
  ];
}

function lightWithEyelets(uncutCloth: Mesh): LitMesh[] {
  const { cloth, hardware } = fitEyelets(uncutCloth);
  return [lightVerticalFolds(cloth), ...hardware.map(lightMetal)];
}

const STRIP_STYLES: Record<StripHeading, StripStyle> = {
  pinchPleat: { heading: PINCH_PLEAT, createLitMeshes: lightWithRings },
  pencilPleat: { heading: PENCIL_PLEAT, createLitMeshes: lightWithRings },
  eyelet: { heading: EYELET, createLitMeshes: lightWithEyelets },
  wave: { heading: WAVE, createLitMeshes: lightWithRings },
  sheer: {
    heading: SHEER_PENCIL_PLEAT,
    createLitMeshes: cloth => [lightSheer(cloth)],
  },
};

export function createStripRecipe({
  name,
  headingName,
  gatherRatio,
  seed,
}: StripOptions): Recipe<StripTemplate> {
  const { heading, createLitMeshes } = STRIP_STYLES[headingName];
  const { closedPitchM, getReliefM } = heading;
  const flatPitchM = closedPitchM * Math.min(gatherRatio, MAX_FULLNESS);
  const pitchM = flatPitchM / gatherRatio;
  const template = createTemplate({
    name,
    leftM: 0,
    rightM: PERIOD_FOLD_COUNT * pitchM,
    bottomM: DROP_M,
    sliceHeightsM: [0.13, 0.45, 2, DROP_M],
    sliceRowsPerMetre: [110, 60, 45],
    isPeriodic: true,
    clothPeriodM: PERIOD_FOLD_COUNT * flatPitchM,
  });
  return {
    template: { ...template, gatherRatio, pitchM, flatPitchM, closedPitchM },
    buildScene: () => {
      const cloth = buildStripMesh(
        { heading, pitchM, flatPitchM, seed },
        listRowHeights(MESH_DROP_M, MAX_ROW_STEP_M),
      );
      return {
        meshes: createLitMeshes(cloth, seed),
        shear: STRIP_SHEAR,
        hasContactShadows: false,
        getReliefM,
      };
    },
  };
}

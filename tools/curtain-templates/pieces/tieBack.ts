import {
  STACKED_PITCH_M,
  TIED_DROP_M,
  TIED_FULLNESS,
} from '../../../src/assets/curtain-templates/constants';
import type {
  TieBackHeading,
  TieBackTemplate,
} from '../../../src/assets/curtain-templates/types';
import { PENCIL_PLEAT } from '../headings/pencilPleat';
import { PINCH_PLEAT } from '../headings/pinchPleat';
import { lightLayeredCloth, lightVerticalFolds } from '../lighting/cloth';
import { lightMetal } from '../lighting/metal';
import { mix, smoothstep } from '../math/scalar';
import { buildRings } from '../mesh/hardware';
import type { Heading } from '../panel/panel';
import {
  buildTiedPanelMesh,
  TIE_Y_M,
  type TiedPanel,
} from '../panel/tiedPanelMesh';
import { createTemplate } from '../raster/templateGrid';
import type { Recipe, Scene } from '../recipe';
import { buildTieBand, buildTieHook } from './tieBand';

/** The heading is baked partly open, midway through the range to which it is stretched. */
const OPENING = 0.25;
/** A bundle's width grows as the square root of its fold count. */
const SINGLE_FOLD_TIE_WIDTH_M = 0.055;
const SHEAR = -0.1;
/** The mean z of the heading, which must stay level with its rings. */
const RELIEF_ORIGIN_M = 0.025;
/** Full parallax would draw the narrow folds of the hem as spikes. */
const HEM_RELIEF_SHARE = 0.5;
const SIDE_MARGIN_M = 0.06;
const BOTTOM_MARGIN_M = 0.04;
// The renderer keeps the heading, the tie and the hem near their size, and stretches the rest.
const HEADING_SLICE_M = 0.13;
const TIE_SLICE_RADIUS_M = 0.1;
const HEM_SLICE_M = 0.12;

const HEADINGS: Record<TieBackHeading, Heading> = {
  pinchPleat: PINCH_PLEAT,
  pencilPleat: PENCIL_PLEAT,
};

interface TieBackOptions {
  name: string;
  headingName: TieBackHeading;
  foldCount: number;
  seed: number;
}

function getReliefM(z: number, y: number): number {
  const hemWeight = smoothstep(TIE_Y_M, TIED_DROP_M - HEM_SLICE_M, y);
  return (z - RELIEF_ORIGIN_M) * mix(1, HEM_RELIEF_SHARE, hemWeight);
}

function buildTieBackScene(panel: TiedPanel): Scene {
  const cloth = buildTiedPanelMesh(panel);
  const hardware = [buildTieHook(), ...buildRings(cloth, panel.seed)];
  return {
    meshes: [
      lightVerticalFolds(cloth),
      lightLayeredCloth(buildTieBand(panel, cloth)),
      ...hardware.map(lightMetal),
    ],
    shear: SHEAR,
    hasContactShadows: false,
    getReliefM,
  };
}

export function createTieBackRecipe({
  name,
  headingName,
  foldCount,
  seed,
}: TieBackOptions): Recipe<TieBackTemplate> {
  const heading = HEADINGS[headingName];
  const spanM = foldCount * mix(heading.closedPitchM, STACKED_PITCH_M, OPENING);
  const flatWidthM = foldCount * heading.closedPitchM * TIED_FULLNESS;
  const tieWidthM = SINGLE_FOLD_TIE_WIDTH_M * Math.sqrt(foldCount);
  const template = createTemplate({
    name,
    leftM: -SIDE_MARGIN_M,
    rightM: spanM + SIDE_MARGIN_M,
    bottomM: TIED_DROP_M + BOTTOM_MARGIN_M,
    sliceHeightsM: [
      HEADING_SLICE_M,
      TIE_Y_M - TIE_SLICE_RADIUS_M,
      TIE_Y_M + TIE_SLICE_RADIUS_M,
      TIED_DROP_M - HEM_SLICE_M,
    ],
    sliceRowsPerMetre: [170, 400, 100],
  });
  return {
    template: { ...template, spanM, flatWidthM },
    buildScene: () =>
      buildTieBackScene({
        heading,
        foldCount,
        spanM,
        flatWidthM,
        tieWidthM,
        seed,
      }),
  };
}

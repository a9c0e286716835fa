import {
  EYELET_POLE_Y_M,
  RING_POLE_Y_M,
} from '../../../assets/curtain-templates/constants';
import { CURTAIN_TEMPLATES } from '../../../assets/curtain-templates';
import type { CurtainTemplate } from '../../../assets/curtain-templates/types';
import {
  createCurtainProfile,
  type CurtainProfile,
} from '../../../domain/curtain/profile';
import { isPleated } from '../../../domain/curtain/style';
import type { CurtainLayer } from '../../../domain/records';
import type { ClothPiece, MainPiece } from './clothPiece';
import { layOutHangingPanel } from './hangingPanel';
import type { PanelPosition } from './panel';
import { layOutRail, type Rail } from './rail';
import { layOutRomanBlind } from './romanBlind';
import { layOutTiedPanel } from './tiedPanel';
import { layOutValance } from './valances';

const PAIR_OVERLAP_M = 0.008;
/** The track's centre line, measured down from the outline. */
const TRACK_Y_M = -0.006;
/** A crop this far above the outline keeps the rings. */
const RING_CROP_M = -0.1;
/** Cloth hangs this far below the top of its track, which leaves room for its scalloped edge. */
const TRACK_HEADING_OFFSET_M = 0.008;
/** Cloth behind a valance starts this far down, where the valance hides its edge. */
const CONCEALED_TOP_M = 0.03;
/** Behind the main heading, and hidden by an eyelet pole. */
const SHEER_ROD_Y_M = EYELET_POLE_Y_M;
const SHEER_INSET_M = 0.015;
const SHEER_HEM_OFFSET_M = -0.02;

/** From back to front. */
export interface CurtainLayout {
  profile: CurtainProfile;
  sheer: ClothPiece[];
  rails: Rail[];
  main: MainPiece[];
  valance: ClothPiece[];
}

function hasPole({ templateId, params }: CurtainLayer): boolean {
  'worklet';
  return templateId === 'eyelet' || params.hardware === 'pole';
}

function isRailConcealed({ templateId, params }: CurtainLayer): boolean {
  'worklet';
  return templateId === 'roman' || Boolean(params.valance);
}

/** A track also carries the sheer; behind a pole, the sheer has a rod of its own. */
function layOutRails(layer: CurtainLayer, profile: CurtainProfile): Rail[] {
  'worklet';
  if (isRailConcealed(layer)) {
    return [];
  }
  if (!hasPole(layer)) {
    return [layOutRail(profile, 'track', TRACK_Y_M)];
  }
  if (layer.templateId === 'eyelet') {
    return [layOutRail(profile, 'pole', EYELET_POLE_Y_M)];
  }
  const pole = layOutRail(profile, 'pole', RING_POLE_Y_M);
  return layer.params.sheer
    ? [layOutRail(profile, 'sheerRod', SHEER_ROD_Y_M), pole]
    : [pole];
}

function getPanelPositions(layer: CurtainLayer): PanelPosition[] {
  'worklet';
  const { arrangement } = layer.params;
  const fullWidthM = Number(layer.widthM);
  const widthM =
    arrangement === 'pair' ? fullWidthM / 2 + PAIR_OVERLAP_M : fullWidthM;
  const left: PanelPosition = { outerXM: 0, direction: 1, widthM };
  const right: PanelPosition = { outerXM: fullWidthM, direction: -1, widthM };
  if (arrangement === 'pair') {
    return [left, right];
  }
  return arrangement === 'left' ? [left] : [right];
}

function getHeadingPosition(layer: CurtainLayer): {
  headingOffsetM: number;
  topCropM: number;
} {
  'worklet';
  if (layer.params.valance) {
    return { headingOffsetM: 0, topCropM: CONCEALED_TOP_M };
  }
  return hasPole(layer)
    ? { headingOffsetM: 0, topCropM: RING_CROP_M }
    : {
        headingOffsetM: TRACK_HEADING_OFFSET_M,
        topCropM: TRACK_HEADING_OFFSET_M,
      };
}

function getTieBackTemplates({ templateId, params }: CurtainLayer) {
  'worklet';
  return isPleated(templateId) && params.isTiedBack
    ? CURTAIN_TEMPLATES.tieBacks[templateId]
    : null;
}

function layOutMain(
  layer: CurtainLayer,
  profile: CurtainProfile,
  cameraXM: number,
): MainPiece[] {
  'worklet';
  const { templateId } = layer;
  const { opening, fullness } = layer.params;
  if (templateId === 'roman') {
    return [layOutRomanBlind(CURTAIN_TEMPLATES.romanBlind, profile, opening)];
  }

  const tieBacks = getTieBackTemplates(layer);
  return getPanelPositions(layer).map(position => {
    const panel = {
      ...position,
      ...getHeadingPosition(layer),
      profile,
      opening,
      fullness: Number(fullness),
    };
    if (tieBacks) {
      const side = position.direction > 0 ? 'left' : 'right';
      return layOutTiedPanel(tieBacks[side], panel);
    }
    const strips = CURTAIN_TEMPLATES.strips[templateId];
    return layOutHangingPanel(strips, panel, cameraXM);
  });
}

/** The sheer stays closed, and starts behind its rail. */
function layOutSheer(
  layer: CurtainLayer,
  profile: CurtainProfile,
  cameraXM: number,
): ClothPiece {
  'worklet';
  const isOnTrack = !isRailConcealed(layer) && !hasPole(layer);
  const topM = isOnTrack ? TRACK_Y_M : SHEER_ROD_Y_M;
  const piece = layOutHangingPanel(
    CURTAIN_TEMPLATES.strips.sheer,
    {
      profile,
      outerXM: SHEER_INSET_M,
      direction: 1,
      widthM: profile.widthM - 2 * SHEER_INSET_M,
      opening: 0,
      fullness: Number(layer.params.fullness),
      headingOffsetM: topM,
      topCropM: topM,
    },
    cameraXM,
  );
  piece.geometry.hemOffsetM = SHEER_HEM_OFFSET_M;
  return piece;
}

/** Selects and places the templates. `cameraXM` is the camera's position along the wall. */
export function layOutCurtain(
  layer: CurtainLayer,
  cameraXM: number,
): CurtainLayout {
  'worklet';
  const { sheer, valance, fullness } = layer.params;
  const profile = createCurtainProfile(layer);
  return {
    profile,
    sheer: sheer ? [layOutSheer(layer, profile, cameraXM)] : [],
    rails: layOutRails(layer, profile),
    main: layOutMain(layer, profile, cameraXM),
    valance: valance
      ? layOutValance(valance, profile, Number(fullness), cameraXM)
      : [],
  };
}

/** Returns every template that `layOutCurtain` can select while sizes and sliders change. */
export function listCandidateTemplates(layer: CurtainLayer): CurtainTemplate[] {
  const { strips, romanBlind, swag, swagTail } = CURTAIN_TEMPLATES;
  const { sheer, valance } = layer.params;
  const tieBacks = getTieBackTemplates(layer);
  const templates: CurtainTemplate[] = [];

  if (layer.templateId === 'roman') {
    templates.push(romanBlind);
  } else if (tieBacks) {
    templates.push(...tieBacks.left, ...tieBacks.right);
  } else {
    templates.push(...strips[layer.templateId]);
  }
  if (sheer) {
    templates.push(...strips.sheer);
  }
  if (valance) {
    const isSwag = valance.style === 'swag';
    templates.push(...(isSwag ? [swag, swagTail] : strips.pencilPleat));
  }
  return templates;
}

import type { SkCanvas } from '@shopify/react-native-skia';
import { isTiedBack, setCurtainParams } from '../../domain/curtain/style';
import type { CurtainLayer } from '../../domain/records';
import type { LayerContext, PreparedLayer } from '../scene';
import { loadCurtainResources } from './curtainResources';
import { drawCurtain } from './drawCurtain';

/** Keeps the fields that decided which templates are loaded; every other value is live. */
function keepStructure(
  liveLayer: CurtainLayer,
  { templateId, params }: CurtainLayer,
): CurtainLayer {
  'worklet';
  const { valance } = params;
  return setCurtainParams(
    { ...liveLayer, templateId },
    {
      isTiedBack: params.isTiedBack,
      sheer: params.sheer,
      valance: valance && {
        ...valance,
        depthM: liveLayer.params.valance?.depthM ?? valance.depthM,
      },
    },
  );
}

export async function prepareCurtainLayer(
  layer: CurtainLayer,
  context: LayerContext,
): Promise<PreparedLayer<CurtainLayer>> {
  const preparedLayer = setCurtainParams(layer, {
    isTiedBack: isTiedBack(layer),
  });
  const resources = await loadCurtainResources(preparedLayer, context);
  return {
    draw: (canvas: SkCanvas, liveLayer: CurtainLayer) => {
      'worklet';
      drawCurtain(canvas, keepStructure(liveLayer, preparedLayer), resources);
    },
  };
}

import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { Layer, SurfaceLayer } from '../../domain/records';
import { SURFACE_ORIENTATIONS } from '../../domain/surface/createSurfaceLayers';
import { fillOutline } from '../surface/outline';
import {
  getAlpha,
  readSharpAnalysisPixels,
  renderPixels,
} from './analysisPixels';
import { ChunkedTask } from './ChunkedTask';
import { MaskBuilder } from './MaskBuilder';
import {
  createAreaGraph,
  type AreaGraph,
} from './segmentation/surface/areaGraph';
import { segmentSurface } from './segmentation/surface/segmentSurface';

export interface MaskInput<L extends Layer> {
  layer: L;
  /** The image that the mask covers. */
  photo: SkImage;
  /** An earlier result with the layer's first `strokeCount` strokes, from which to continue. */
  base?: { mask: SkImage; strokeCount: number };
  signal?: AbortSignal;
}

/** A curtain has a window behind it and furniture has a room, so neither has one surface to find. */
export function supportsAutomaticMask(layer: Layer): layer is SurfaceLayer {
  return layer.kind in SURFACE_ORIENTATIONS;
}

function createLayerGraph(
  layer: SurfaceLayer,
  photo: SkImage,
  task: ChunkedTask,
): Promise<AreaGraph> {
  const pixels = readSharpAnalysisPixels(photo);
  const areaPixels = renderPixels(pixels, canvas => {
    const paint = Skia.Paint();
    fillOutline(canvas, layer, pixels, paint);
    paint.dispose();
  });
  return createAreaGraph(
    pixels,
    task,
    index => getAlpha(areaPixels, index) === 1,
    SURFACE_ORIENTATIONS[layer.kind] === 'floor',
  );
}

/** Returns a PNG file that is opaque where the photo stays in front of the layer. */
export async function computeForegroundMask({
  layer,
  photo,
  base,
  signal,
}: MaskInput<Layer>): Promise<Uint8Array> {
  const task = new ChunkedTask(signal);
  const builder = new MaskBuilder(photo, task, base?.mask);
  try {
    if (!base && layer.isMaskAutomatic && supportsAutomaticMask(layer)) {
      const graph = await createLayerGraph(layer, photo, task);
      await builder.applyLabels(graph, await segmentSurface(graph));
    }
    await builder.applyStrokes(
      layer.maskStrokes.slice(base?.strokeCount),
      'room',
    );
    return builder.mask.encodeToBytes();
  } finally {
    builder.dispose();
  }
}

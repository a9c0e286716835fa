import type { SkImage } from '@shopify/react-native-skia';
import { hasLibraryPicture } from '../../domain/furniture/furnitureLayer';
import { isAdditiveTool } from '../../domain/mask/strokes';
import type { FurnitureLayer } from '../../domain/records';
import {
  getAlpha,
  limitImageSize,
  readAnalysisPixels,
} from '../mask/analysisPixels';
import { ChunkedTask } from '../mask/ChunkedTask';
import type { MaskInput } from '../mask/computeForegroundMask';
import { MaskBuilder } from '../mask/MaskBuilder';
import { renderStretchedPass } from '../mask/renderStretchedPass';
import { FOREGROUND } from '../mask/segmentation/labels';
import { createPixelGraph } from '../mask/segmentation/pixelGraph';
import { segmentProduct } from '../mask/segmentation/segmentProduct';
import { resizeImage, type PixelBuffer } from '../scene';
import { measureContentBounds } from './contentBounds';

const MAX_CUTOUT_EDGE_PX = 1400;
/** A screenshot with rounded corners has less, and still needs its background removed. */
const MIN_TRANSPARENT_SHARE = 0.02;

const CUTOUT_SHADER = `
uniform shader picture;
uniform shader mask;

const int TAP_COUNT = 8;
const float TAP_RADIUS_PX = 1.5;

// A pixel on the outline contains some of the backdrop, which would show as a fringe.
float3 sampleInnerColor(float2 point) {
  float4 sum = 0.001 * picture.eval(point);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    float angle = radians(360.0) * float(tap) / float(TAP_COUNT);
    float2 tapPoint = point + TAP_RADIUS_PX * float2(cos(angle), sin(angle));
    sum += pow(mask.eval(tapPoint).a, 6) * picture.eval(tapPoint);
  }
  return sum.rgb / sum.a;
}

half4 main(float2 point) {
  float4 color = picture.eval(point);
  float alpha = min(mask.eval(point).a, color.a);
  if (alpha == 0) {
    return half4(0);
  }
  if (alpha > color.a - 0.01) {
    return half4(color);
  }
  return half4(sampleInnerColor(point), 1) * alpha;
}
`;

interface Cutout {
  /** A PNG file that covers the whole picture. Null when the picture is a cut-out already. */
  bytes: Uint8Array | null;
  /** The width of the piece over its height. */
  aspectRatio: number;
}

function hasTransparency(pixels: PixelBuffer): boolean {
  const pixelCount = pixels.width * pixels.height;
  let transparentCount = 0;
  for (let index = 0; index < pixelCount; index++) {
    transparentCount += 1 - getAlpha(pixels, index);
  }
  return transparentCount > MIN_TRANSPARENT_SHARE * pixelCount;
}

function measureAspectRatio(layer: FurnitureLayer, image: SkImage): number {
  const { width, height } = measureContentBounds(layer, image);
  return width / height;
}

async function selectProduct(
  builder: MaskBuilder,
  pixels: PixelBuffer,
  task: ChunkedTask,
): Promise<void> {
  const graph = await createPixelGraph(pixels, task);
  const labels = await segmentProduct(graph);
  // A picture with no product to find, such as a rug cropped to its edges, stays whole.
  await builder.applyLabels(
    graph,
    labels.includes(FOREGROUND) ? labels : labels.fill(FOREGROUND),
  );
}

function encodeCutout(
  layer: FurnitureLayer,
  picture: SkImage,
  mask: SkImage,
): Cutout {
  const cutout = renderStretchedPass(CUTOUT_SHADER, [picture, mask]);
  try {
    return {
      bytes: cutout.encodeToBytes(),
      aspectRatio: measureAspectRatio(layer, cutout),
    };
  } finally {
    cutout.dispose();
  }
}

/** Removes the background of a product's `photo`, and applies the layer's corrections. */
export async function computeCutout({
  layer,
  photo,
  base,
  signal,
}: MaskInput<FurnitureLayer>): Promise<Cutout> {
  const { cutoutStrokes, isCutoutAutomatic } = layer.params;
  const task = new ChunkedTask(signal);
  const pixels = readAnalysisPixels(photo);
  const needsSegmentation =
    isCutoutAutomatic && !hasLibraryPicture(layer) && !hasTransparency(pixels);
  if (!needsSegmentation && cutoutStrokes.length === 0) {
    return { bytes: null, aspectRatio: measureAspectRatio(layer, photo) };
  }

  const picture = resizeImage(photo, limitImageSize(photo, MAX_CUTOUT_EDGE_PX));
  // By hand, a first stroke that keeps something starts from nothing, and any other from everything.
  const startsEmpty =
    needsSegmentation ||
    (!isCutoutAutomatic && isAdditiveTool(cutoutStrokes[0].tool));
  const builder = new MaskBuilder(
    picture,
    task,
    base?.mask ?? (startsEmpty ? undefined : picture),
  );
  try {
    if (needsSegmentation && !base) {
      await selectProduct(builder, pixels, task);
    }
    await builder.applyStrokes(
      cutoutStrokes.slice(base?.strokeCount),
      'product',
    );
    return encodeCutout(layer, picture, builder.mask);
  } finally {
    builder.dispose();
    picture.dispose();
  }
}

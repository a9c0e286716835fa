import type { SkImage } from '@shopify/react-native-skia';
import { isAdditiveTool } from '../../domain/mask/strokes';
import type { MaskStroke } from '../../domain/records';
import { drawScaledImage, getImageSize, renderOffscreen } from '../scene';
import { getAlpha, readAnalysisPixels, renderPixels } from './analysisPixels';
import type { ChunkedTask } from './ChunkedTask';
import { drawStroke } from './drawStroke';
import { createMatteGuide } from './matteGuide';
import { renderMatte } from './renderMatte';
import { BACKGROUND, FOREGROUND, type Labels } from './segmentation/labels';
import { createPixelGraph, type PixelGraph } from './segmentation/pixelGraph';
import { selectRegion, type PhotoSubject } from './segmentation/selectRegion';

/** A thinner selection stroke could miss every pixel at the analysis resolution. */
const MIN_SELECTION_RADIUS_PX = 1.5;

/** Builds, step by step, an image over `photo` whose alpha marks the foreground. Dispose it afterwards. */
export class MaskBuilder {
  private readonly photo: SkImage;
  private readonly task: ChunkedTask;
  private readonly initialMask?: SkImage;
  private photoGraph?: PixelGraph;
  private currentMask: SkImage;

  /** The caller keeps ownership of `photo` and `initialMask`. */
  constructor(photo: SkImage, task: ChunkedTask, initialMask?: SkImage) {
    this.photo = photo;
    this.task = task;
    this.initialMask = initialMask;
    this.currentMask =
      initialMask ?? renderOffscreen({ width: 1, height: 1 }, () => {});
  }

  /** Valid until the next step. */
  get mask(): SkImage {
    return this.currentMask;
  }

  /** Adds the foreground of `labels` to the mask, or else removes their background from it. */
  async applyLabels(
    graph: PixelGraph,
    labels: Labels,
    isAdditive = true,
  ): Promise<void> {
    const guide = await createMatteGuide(graph, labels);
    this.replaceMask(
      renderMatte({
        photo: this.photo,
        previousMask: this.mask,
        guide,
        isAdditive,
      }),
    );
    await this.task.yieldIfDue();
  }

  async applyStrokes(
    strokes: readonly MaskStroke[],
    subject: PhotoSubject,
  ): Promise<void> {
    let paintedStrokes: MaskStroke[] = [];
    for (const stroke of strokes) {
      if (stroke.tool === 'selectObject' || stroke.tool === 'selectSurface') {
        this.paintStrokes(paintedStrokes);
        paintedStrokes = [];
        await this.applySelection(stroke, subject);
      } else {
        paintedStrokes.push(stroke);
      }
    }
    this.paintStrokes(paintedStrokes);
  }

  dispose(): void {
    if (this.currentMask !== this.initialMask) {
      this.currentMask.dispose();
    }
  }

  private replaceMask(mask: SkImage): void {
    this.dispose();
    this.currentMask = mask;
  }

  private paintStrokes(strokes: readonly MaskStroke[]): void {
    if (strokes.length === 0) {
      return;
    }
    const size = getImageSize(this.photo);
    this.replaceMask(
      renderOffscreen(size, canvas => {
        drawScaledImage(canvas, this.mask, size);
        strokes.forEach(stroke => drawStroke(canvas, stroke, size));
      }),
    );
  }

  private async applySelection(
    stroke: MaskStroke,
    subject: PhotoSubject,
  ): Promise<void> {
    const { task } = this;
    this.photoGraph ??= await createPixelGraph(
      readAnalysisPixels(this.photo),
      task,
    );
    const graph = this.photoGraph;
    const size = { width: graph.pixels.width, height: graph.pixels.height };
    const radius = Math.max(
      stroke.radius,
      MIN_SELECTION_RADIUS_PX / Math.max(size.width, size.height),
    );
    const strokePixels = renderPixels(size, canvas =>
      drawStroke(canvas, { ...stroke, radius }, size),
    );
    const strokeIndices = await task.filter(
      graph.indices,
      index => getAlpha(strokePixels, index) > 0.5,
    );
    const maskPixels = renderPixels(size, canvas =>
      drawScaledImage(canvas, this.mask, size),
    );
    const currentLabels = new Uint8Array(graph.pixelCount);
    await task.forEach(graph.indices, index => {
      currentLabels[index] =
        getAlpha(maskPixels, index) > 0.5 ? FOREGROUND : BACKGROUND;
    });

    const isAdditive = isAdditiveTool(stroke.tool);
    const labels = await selectRegion(graph, {
      strokeIndices,
      label: isAdditive ? FOREGROUND : BACKGROUND,
      currentLabels,
      subject,
    });
    await this.applyLabels(graph, labels, isAdditive);
  }
}

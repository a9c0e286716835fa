import { useEffect, useState, type ReactElement } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { calculateDistance, type Rectangle } from '../../../../domain/geometry';
import { isAdditiveTool, type MaskTool } from '../../../../domain/mask/strokes';
import type { MaskStroke, PhotoPoint } from '../../../../domain/records';
import { colors } from '../../../../theme/theme';
import { fromScreenPoint, toScreenPoint } from '../../canvas/viewport';
import { useCanvasValues } from '../../context/CanvasContext';
import { useEditor } from '../../context/EditorContext';
import { GestureSurface, type DragHandlers } from '../../overlay';
import { StrokeOverlay } from './StrokeOverlay';

const CLOSING_DISTANCE_PT = 16;
export const MIN_POLYGON_VERTEX_COUNT = 3;

interface StrokeSurfaceProps {
  /** Where the masked image is on the screen. Strokes are in fractions of that image. */
  imageBounds: DerivedValue<Rectangle>;
  tool: MaskTool;
  /** On the screen, so zooming in gives a finer stroke. */
  strokeWidthPt: number;
  polygonVertices: PhotoPoint[];
  onAddVertex: (vertex: PhotoPoint) => void;
  onClosePolygon: () => void;
  onAddStroke: (stroke: MaskStroke) => void;
}

/** Turns one-finger drags and taps into strokes. Two fingers still zoom and pan. */
export function StrokeSurface({
  imageBounds,
  tool,
  strokeWidthPt,
  polygonVertices,
  onAddVertex,
  onClosePolygon,
  onAddStroke,
}: StrokeSurfaceProps): ReactElement {
  const { photoBounds } = useCanvasValues();
  const { isMaskPending } = useEditor();
  const activeStroke = useSharedValue<MaskStroke | null>(null);
  const finishedStrokes = useSharedValue<MaskStroke[]>([]);
  const [submittedCount, setSubmittedCount] = useState(0);
  const draftStrokes = useDerivedValue(() => {
    const stroke = activeStroke.get();
    return stroke ? [stroke, ...finishedStrokes.get()] : finishedStrokes.get();
  });

  // A finished stroke stays on the screen until the mask contains it.
  useEffect(() => {
    if (!isMaskPending) {
      finishedStrokes.set([]);
    }
  }, [isMaskPending, submittedCount, finishedStrokes]);

  function toImagePoint(photoPoint: PhotoPoint): PhotoPoint {
    'worklet';
    return fromScreenPoint(
      toScreenPoint(photoPoint, photoBounds.get()),
      imageBounds.get(),
    );
  }

  function startStroke(photoPoint: PhotoPoint): MaskStroke {
    'worklet';
    const { width, height } = imageBounds.get();
    return {
      tool,
      points: [toImagePoint(photoPoint)],
      radius: strokeWidthPt / 2 / Math.max(width, height),
    };
  }

  function submitStroke(stroke: MaskStroke): void {
    onAddStroke(stroke);
    setSubmittedCount(count => count + 1);
  }

  function isClosingTap(photoPoint: PhotoPoint): boolean {
    return (
      polygonVertices.length >= MIN_POLYGON_VERTEX_COUNT &&
      calculateDistance(
        toScreenPoint(photoPoint, photoBounds.get()),
        toScreenPoint(polygonVertices[0], imageBounds.get()),
      ) < CLOSING_DISTANCE_PT
    );
  }

  function handleTap(photoPoint: PhotoPoint): void {
    if (tool !== 'polygon') {
      const stroke = startStroke(photoPoint);
      finishedStrokes.set([stroke]);
      submitStroke(stroke);
    } else if (isClosingTap(photoPoint)) {
      onClosePolygon();
    } else {
      onAddVertex(toImagePoint(photoPoint));
    }
  }

  const drag: DragHandlers = {
    onStart: point => {
      'worklet';
      activeStroke.set(startStroke(point));
    },
    onUpdate: point => {
      'worklet';
      const stroke = activeStroke.get();
      activeStroke.set(
        stroke && {
          ...stroke,
          points: [...stroke.points, toImagePoint(point)],
        },
      );
    },
    onEnd: isCancelled => {
      'worklet';
      const stroke = activeStroke.get();
      activeStroke.set(null);
      if (stroke && !isCancelled) {
        finishedStrokes.set([stroke, ...finishedStrokes.get()]);
        scheduleOnRN(submitStroke, stroke);
      }
    },
  };

  return (
    <>
      <StrokeOverlay
        imageBounds={imageBounds}
        draftStrokes={draftStrokes}
        strokeColor={isAdditiveTool(tool) ? colors.maskTint : colors.surface}
        polygonVertices={polygonVertices}
      />
      {/* Between the taps of a polygon, a drag pans the view. */}
      <GestureSurface
        drag={polygonVertices.length === 0 ? drag : undefined}
        onTap={handleTap}
      />
    </>
  );
}

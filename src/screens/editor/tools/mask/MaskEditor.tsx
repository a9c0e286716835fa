import Brush from 'lucide-react-native/icons/brush';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Eraser from 'lucide-react-native/icons/eraser';
import Pentagon from 'lucide-react-native/icons/pentagon';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import {
  Chip,
  Slider,
  SwitchRow,
  Text,
  useToast,
} from '../../../../components/design-system';
import type { Rectangle } from '../../../../domain/geometry';
import {
  areStrokesWithinLimits,
  compactStroke,
  type MaskTool,
} from '../../../../domain/mask/strokes';
import type { Layer, MaskStroke, PhotoPoint } from '../../../../domain/records';
import { sizes, spacing } from '../../../../theme/theme';
import { useEditor } from '../../context/EditorContext';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ToolButtonRow, ToolSheet, type ToolButton } from '../../sheet';
import type { MaskSettings, MaskTarget } from './maskTargets';
import { MIN_POLYGON_VERTEX_COUNT, StrokeSurface } from './StrokeSurface';

const TOOLS = [
  { id: 'selectObject', icon: WandSparkles },
  { id: 'selectSurface', icon: CircleMinus },
  { id: 'brush', icon: Brush },
  { id: 'eraser', icon: Eraser },
  { id: 'polygon', icon: Pentagon },
] as const;

const BRUSH_WIDTH_PT = { minimum: 4, maximum: 64, step: 2 };
const DEFAULT_BRUSH_WIDTH_PT = 24;
const LINE_WIDTH_PT = 4;

interface MaskEditorProps {
  target: MaskTarget;
  /** Where the masked image is on the screen. */
  imageBounds: DerivedValue<Rectangle>;
  hasAutomaticSwitch: boolean;
  onDone: () => void;
}

/** The gestures and the sheet that correct one mask of the selected layer. */
export function MaskEditor({
  target,
  imageBounds,
  hasAutomaticSwitch,
  onDone,
}: MaskEditorProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { scheme } = useEditor();
  const { layer, updateLayer } = useLayerEditor();
  const [tool, setTool] = useState<MaskTool>('selectObject');
  const [brushWidthPt, setBrushWidthPt] = useState(DEFAULT_BRUSH_WIDTH_PT);
  const [polygonVertices, setPolygonVertices] = useState<PhotoPoint[]>([]);
  const settings = target.getSettings(layer);
  const isBrush = tool === 'brush' || tool === 'eraser';

  function updateSettings(changes: Partial<MaskSettings>): void {
    updateLayer(current =>
      target.setSettings(current, {
        ...target.getSettings(current),
        ...changes,
      }),
    );
  }

  function addStroke(drawnStroke: MaskStroke): void {
    const stroke = compactStroke(drawnStroke);
    function appendStroke(current: Layer): Layer {
      const { strokes, isAutomatic } = target.getSettings(current);
      return target.setSettings(current, {
        strokes: [...strokes, stroke],
        isAutomatic,
      });
    }

    const otherLayers = scheme.layers.filter(({ id }) => id !== layer.id);
    if (areStrokesWithinLimits([...otherLayers, appendStroke(layer)])) {
      updateLayer(appendStroke);
    } else {
      showToast({ message: t('mask.limit'), isError: true });
    }
  }

  function closePolygon(): void {
    if (polygonVertices.length >= MIN_POLYGON_VERTEX_COUNT) {
      addStroke({ tool: 'polygon', points: polygonVertices, radius: 0 });
    }
    setPolygonVertices([]);
  }

  const toolButtons = TOOLS.map(
    ({ id, icon }): ToolButton => ({
      testID: `mask-tool-${id}`,
      icon,
      label: t(`mask.tool.${id}`),
      isSelected: id === tool,
      onPress: () => {
        closePolygon();
        setTool(id);
      },
    }),
  );
  const resetButton: ToolButton = {
    testID: 'mask-reset',
    icon: RotateCcw,
    label: t('mask.reset'),
    isDisabled: settings.strokes.length === 0,
    onPress: () => updateSettings({ strokes: [] }),
  };

  function renderToolOptions(): ReactElement {
    if (isBrush) {
      return (
        <Slider
          {...BRUSH_WIDTH_PT}
          testID="mask-brush-size"
          label={t('mask.brushSize')}
          value={brushWidthPt}
          formatValue={String}
          onCommit={setBrushWidthPt}
        />
      );
    }
    if (polygonVertices.length > 0) {
      return (
        <View style={styles.chips}>
          <Chip
            testID="mask-close-polygon"
            label={t('mask.closeShape')}
            isDisabled={polygonVertices.length < MIN_POLYGON_VERTEX_COUNT}
            onPress={closePolygon}
          />
          <Chip
            testID="mask-remove-vertex"
            label={t('mask.removeCorner')}
            onPress={() => setPolygonVertices(polygonVertices.slice(0, -1))}
          />
        </View>
      );
    }
    return (
      <Text variant="caption" color="textSecondary">
        {tool === 'polygon'
          ? t('mask.polygonHint')
          : t(`mask.${target.id}.${tool}`)}
      </Text>
    );
  }

  return (
    <>
      <StrokeSurface
        imageBounds={imageBounds}
        tool={tool}
        strokeWidthPt={isBrush ? brushWidthPt : LINE_WIDTH_PT}
        polygonVertices={polygonVertices}
        onAddVertex={vertex =>
          setPolygonVertices(vertices => [...vertices, vertex])
        }
        onClosePolygon={closePolygon}
        onAddStroke={addStroke}
      />
      <ToolSheet
        title={t(`mask.${target.id}.title`)}
        subtitle={t(`mask.${target.id}.subtitle`, { name: layer.name })}
        onDone={() => {
          closePolygon();
          onDone();
        }}
        aside={
          hasAutomaticSwitch && (
            <SwitchRow
              testID="mask-automatic"
              title={t(`mask.${target.id}.automatic`)}
              value={settings.isAutomatic}
              onChange={isAutomatic => updateSettings({ isAutomatic })}
            />
          )
        }
      >
        <View>
          <ToolButtonRow buttons={[...toolButtons, resetButton]} />
          <View style={styles.toolOptions}>{renderToolOptions()}</View>
        </View>
      </ToolSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // One height for every tool, so that changing tools does not refit a zoomed photo.
  toolOptions: { minHeight: sizes.input, justifyContent: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

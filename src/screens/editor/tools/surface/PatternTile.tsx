import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { OptionTile } from '../../../../components/design-system';
import {
  getCachedRender,
  setCachedRender,
} from '../../../../components/scene/renderCache';
import { useImageFiles } from '../../../../components/scene/useImageFiles';
import { useSceneTask } from '../../../../components/scene/useSceneTask';
import type { MediaKey, SurfaceLayer } from '../../../../domain/records';
import { CacheLease } from '../../../../rendering/scene/imageCache';
import { createLayerContext } from '../../../../rendering/scene/layerContext';
import { renderPatternSample } from '../../../../rendering/surface/renderPatternSample';
import { useEditor } from '../../context/EditorContext';

const TILE_SIZE_PT = 80;

function useSampleUri(sample: SurfaceLayer): {
  uri?: string;
  isPending: boolean;
} {
  const files = useImageFiles();
  const { photoKey } = useEditor().scheme;
  // Comparing by content lets a caller build `sample` during its render.
  const sampleJson = JSON.stringify(sample);
  const [uri, setUri] = useState(() => getCachedRender(sampleJson));

  const renderSample = useCallback(async () => {
    const cachedUri = getCachedRender(sampleJson);
    if (cachedUri) {
      setUri(cachedUri);
      return [];
    }
    const lease = new CacheLease();
    const missingKeys = new Set<MediaKey>();
    try {
      // The scheme's own context shares the textures that the editor has already prepared.
      const scene = { photoKey, layers: [] };
      const image = await renderPatternSample(
        JSON.parse(sampleJson),
        PixelRatio.getPixelSizeForLayoutSize(TILE_SIZE_PT),
        await createLayerContext({ scene, files }, lease, missingKeys),
      );
      const renderedUri = `data:image/png;base64,${image.encodeToBase64()}`;
      image.dispose();
      if (missingKeys.size === 0) {
        setCachedRender(sampleJson, renderedUri);
      }
      setUri(renderedUri);
      return [...missingKeys];
    } finally {
      lease.release();
    }
  }, [sampleJson, photoKey, files]);

  return { uri, isPending: useSceneTask(renderSample).isPending };
}

interface PatternTileProps {
  /** A result of `createSampleLayer`. */
  sample: SurfaceLayer;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  testID: string;
  /** Drawn over the sample. */
  children?: ReactNode;
}

/** A choice shown as a rendered sample of the surface. */
export function PatternTile({
  sample,
  children,
  ...tileProps
}: PatternTileProps): ReactElement {
  const { uri, isPending } = useSampleUri(sample);
  return (
    <OptionTile {...tileProps} size={TILE_SIZE_PT}>
      <View aria-busy={isPending} style={StyleSheet.absoluteFill}>
        {uri && (
          <Image
            source={{ uri }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </OptionTile>
  );
}

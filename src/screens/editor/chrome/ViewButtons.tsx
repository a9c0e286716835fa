import Layers from 'lucide-react-native/icons/layers';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/design-system';
import type { ViewOptions } from './useViewOptions';

export function ViewButtons({
  viewOptions,
}: {
  viewOptions: ViewOptions;
}): ReactElement {
  const { t } = useTranslation();
  const {
    isLayersPanelOpen,
    toggleLayersPanel,
    isShowingBefore,
    toggleBefore,
  } = viewOptions;
  return (
    <>
      <IconButton
        testID="editor-layers"
        variant={isLayersPanelOpen ? 'secondary' : 'dark'}
        icon={Layers}
        label={t(
          isLayersPanelOpen ? 'editor.layers.close' : 'editor.layers.title',
        )}
        onPress={toggleLayersPanel}
      />
      <IconButton
        testID="editor-before-after"
        variant={isShowingBefore ? 'secondary' : 'dark'}
        icon={SquareSplitHorizontal}
        label={t(isShowingBefore ? 'editor.showAfter' : 'editor.showBefore')}
        onPress={toggleBefore}
      />
    </>
  );
}

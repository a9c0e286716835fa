import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dimension } from '../../../domain/layers';
import { useLayout } from '../../../hooks/useLayout';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';
import { CornerHandles, GestureSurface } from '../overlay';
import { EstimateRow, SizeFields, ToolSheet } from '../sheet';

/** The sheet that a tap on the size label of `dimension` opens. */
export function SizeControls({
  dimension,
}: {
  dimension: Dimension;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { selectLayer } = useEditor();
  const { layer } = useLayerEditor();
  return (
    <>
      <GestureSurface />
      <CornerHandles />
      <ToolSheet
        title={t('editor.size.title')}
        subtitle={layer.name}
        aside={isTablet && layer.productIds.length > 0 && <EstimateRow />}
        onDone={() => selectLayer(layer.id)}
      >
        <SizeFields focusedDimension={dimension} />
      </ToolSheet>
    </>
  );
}

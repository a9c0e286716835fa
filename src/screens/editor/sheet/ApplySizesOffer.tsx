import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useSaveFeedback } from '../../../components/design-system';
import { useSchemeRenderer } from '../../../components/scene/useSchemeRenderer';
import { copyMeasuredSizes } from '../../../domain/layers';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useRoomOptions } from '../../../hooks/useRoomOptions';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';

/** Offers the selected layer's typed sizes to the same layer in the room's other options. */
export function ApplySizesOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { recordStore } = useAccountServices();
  const { renderThumbnail } = useSchemeRenderer();
  const runSave = useSaveFeedback();
  const { schemeId, scheme } = useEditor();
  const { layer } = useLayerEditor();
  const [isApplying, setIsApplying] = useState(false);

  const resizedOptions = useRoomOptions(scheme)
    .filter(({ id, isReadOnly }) => id !== schemeId && !isReadOnly)
    .flatMap(({ id, data }) => {
      const resizedData = copyMeasuredSizes(layer, data);
      return resizedData ? [{ id, data: resizedData }] : [];
    });
  const count = resizedOptions.length;

  async function saveResizedOptions(): Promise<void> {
    for (const { id, data } of resizedOptions) {
      await recordStore.updateRecord('scheme', id, { layers: data.layers });
    }
    for (const { id, data } of resizedOptions) {
      await recordStore.updateRecord('scheme', id, {
        thumbKey: (await renderThumbnail(data)) ?? data.thumbKey,
      });
    }
  }

  async function applySizes(): Promise<void> {
    setIsApplying(true);
    await runSave(saveResizedOptions, t('editor.size.applied', { count }));
    setIsApplying(false);
  }

  return count === 0 ? null : (
    <Button
      testID="size-apply-to-options"
      variant="secondary"
      size="small"
      icon={Ruler}
      label={t('editor.size.apply', { count })}
      isLoading={isApplying}
      onPress={applySizes}
    />
  );
}

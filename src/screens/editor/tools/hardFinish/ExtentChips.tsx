import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/design-system';
import {
  calculateExtendedOutline,
  hasExtendedOutline,
} from '../../../../domain/layers';
import type { PhotoPoint } from '../../../../domain/records';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';

/** The near corners of a floor or a ceiling are often behind the camera, where no handle can reach. */
export function ExtentChips(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor();
  const extendedOutline = calculateExtendedOutline(layer);

  function setOutline(points: PhotoPoint[]): void {
    updateLayer(current => ({ ...current, points }));
  }

  return (
    <ScrollRow>
      <Chip
        testID="area-extent-corners"
        label={t('surface.area.extent.corners')}
        isSelected={isDeepEqual(layer.points, layer.corners)}
        onPress={() => setOutline(layer.corners)}
      />
      <Chip
        testID="area-extent-photo"
        label={t('surface.area.extent.photo')}
        isSelected={hasExtendedOutline(layer)}
        isDisabled={!extendedOutline}
        onPress={() => extendedOutline && setOutline(extendedOutline)}
      />
    </ScrollRow>
  );
}

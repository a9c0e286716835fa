import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/design-system';
import type { PanelLayer } from '../../../../domain/records';
import type {
  PanelRegionName,
  SurroundLayout,
} from '../../../../domain/surface/panelLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';

const SURROUND_LAYOUTS = ['border', 'sides'] as const;

interface RegionChipsProps {
  regionName: PanelRegionName;
  onSelectCenter: () => void;
  onSelectSurround: (layout: SurroundLayout) => void;
}

/** Chooses the region to edit, and adds or removes the surround of a combined panel. */
export function RegionChips({
  regionName,
  onSelectCenter,
  onSelectSurround,
}: RegionChipsProps): ReactElement {
  const { t } = useTranslation();
  const { surround } = useLayerEditor<PanelLayer>().layer.params;
  return (
    <ScrollRow>
      <Chip
        testID="panel-region-center"
        label={t(
          surround ? 'surface.panel.center' : 'surface.panel.wholePanel',
        )}
        isSelected={regionName === 'center'}
        onPress={onSelectCenter}
      />
      {surround ? (
        <>
          <Chip
            testID="panel-region-surround"
            label={t(`surface.panel.surround.${surround.layout}`)}
            isSelected={regionName === 'surround'}
            onPress={() => onSelectSurround(surround.layout)}
          />
          <Chip
            testID="panel-remove-surround"
            icon={Trash}
            label={t(`surface.panel.removeSurround.${surround.layout}`)}
            onPress={() => onSelectSurround('none')}
          />
        </>
      ) : (
        SURROUND_LAYOUTS.map(layout => (
          <Chip
            key={layout}
            testID={`panel-add-${layout}`}
            icon={Plus}
            label={t(`surface.panel.surround.${layout}`)}
            onPress={() => onSelectSurround(layout)}
          />
        ))
      )}
    </ScrollRow>
  );
}

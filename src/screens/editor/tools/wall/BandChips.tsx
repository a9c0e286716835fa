import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/design-system';
import type { WallLayer } from '../../../../domain/records';
import { MAX_BAND_COUNT } from '../../../../domain/surface/wallBands';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';

interface BandChipsProps {
  bandIndex: number;
  onSelect: (bandIndex: number) => void;
  onAdd: () => void;
}

export function BandChips({
  bandIndex,
  onSelect,
  onAdd,
}: BandChipsProps): ReactElement {
  const { t } = useTranslation();
  const { bands } = useLayerEditor<WallLayer>().layer.params;
  const isJoined = bands.length > 1;
  return (
    <ScrollRow>
      {bands.map((_band, index) => (
        <Chip
          key={index}
          testID={`wall-band-${index}`}
          label={
            isJoined
              ? t('surface.wall.band', { number: index + 1 })
              : t('surface.wall.wholeWall')
          }
          isSelected={index === bandIndex}
          onPress={() => onSelect(index)}
        />
      ))}
      {bands.length < MAX_BAND_COUNT && (
        <Chip
          testID="wall-add-band"
          icon={Plus}
          label={t(
            isJoined ? 'surface.wall.addBand' : 'surface.wall.joinAnother',
          )}
          onPress={onAdd}
        />
      )}
    </ScrollRow>
  );
}

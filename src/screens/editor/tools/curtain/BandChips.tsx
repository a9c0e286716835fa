import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/design-system';
import {
  addVerticalBand,
  findNewBandIndex,
  listBandIds,
  MAX_VERTICAL_BAND_COUNT,
  removeBand,
  setHorizontalBand,
  type BandEdge,
  type BandId,
} from '../../../../domain/curtain/joins';
import type { CurtainLayer } from '../../../../domain/records';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { useContrastEdit } from './useContrastEdit';

const BAND_EDGES = ['bottom', 'top'] as const;

interface BandChipsProps {
  /** Null selects the layouts. */
  selectedBandId: BandId | null;
  onSelect: (bandId: BandId | null) => void;
}

export function BandChips({
  selectedBandId,
  onSelect,
}: BandChipsProps): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  const applyContrastEdit = useContrastEdit();
  const { verticalBands, horizontalBand } = layer.params;

  function getBandLabel(bandId: BandId): string {
    return bandId === 'horizontal'
      ? t(`curtain.join.${horizontalBand?.edge ?? 'bottom'}`)
      : t('curtain.join.band', { number: bandId + 1 });
  }

  async function handleAddVertical(): Promise<void> {
    await applyContrastEdit(addVerticalBand);
    onSelect(findNewBandIndex(layer.params));
  }

  async function handleAddHorizontal(edge: BandEdge): Promise<void> {
    await applyContrastEdit((current, productId) =>
      setHorizontalBand(current, edge, productId),
    );
    onSelect('horizontal');
  }

  function handleRemove(bandId: BandId): void {
    updateLayer(current => removeBand(current, bandId));
    onSelect(null);
  }

  return (
    <>
      <Chip
        testID="curtain-section-layout"
        label={t('curtain.join.layout')}
        isSelected={selectedBandId === null}
        onPress={() => onSelect(null)}
      />
      {listBandIds(layer.params).map(bandId => (
        <Fragment key={bandId}>
          <Chip
            testID={`curtain-band-${bandId}`}
            label={getBandLabel(bandId)}
            isSelected={bandId === selectedBandId}
            onPress={() => onSelect(bandId)}
          />
          {bandId === selectedBandId && (
            <Chip
              testID="curtain-remove-band"
              icon={Trash}
              label={t('common.remove')}
              onPress={() => handleRemove(bandId)}
            />
          )}
        </Fragment>
      ))}
      {verticalBands.length < MAX_VERTICAL_BAND_COUNT && (
        <Chip
          testID="curtain-add-band"
          icon={Plus}
          label={t('curtain.join.addBand')}
          onPress={handleAddVertical}
        />
      )}
      {!horizontalBand &&
        BAND_EDGES.map(edge => (
          <Chip
            key={edge}
            testID={`curtain-add-${edge}-band`}
            icon={Plus}
            label={t(`curtain.join.${edge}`)}
            onPress={() => handleAddHorizontal(edge)}
          />
        ))}
    </>
  );
}

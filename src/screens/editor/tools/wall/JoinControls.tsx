import Big from 'big.js';
import Equal from 'lucide-react-native/icons/equal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Text } from '../../../../components/design-system';
import type { WallLayer } from '../../../../domain/records';
import type { WallParams } from '../../../../domain/surface/defaults';
import {
  addBand,
  distributeBands,
  removeBand,
} from '../../../../domain/surface/wallBands';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';
import { PatternTile } from '../surface/PatternTile';
import { createSampleLayer } from '../surface/sampleLayer';
import { TileGuides } from '../surface/TileGuides';

const SAMPLE_SIZE_M = 1;
const DIRECTIONS = [
  { bandDirection: 'vertical', guides: 'M50 0V100' },
  { bandDirection: 'horizontal', guides: 'M0 50H100' },
] as const;

interface JoinControlsProps {
  bandIndex: number;
  onFirstJoin: (bandDirection: WallParams['bandDirection']) => void;
}

export function JoinControls({
  bandIndex,
  onFirstJoin,
}: JoinControlsProps): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<WallLayer>();
  const { bands } = layer.params;
  const isJoined = bands.length > 1;
  const singleBand = distributeBands([bands[bandIndex]]);
  const twoBands = isJoined
    ? distributeBands(bands.slice(0, 2))
    : addBand(bands);
  return (
    <>
      <ScrollRow hasTiles>
        <PatternTile
          testID="wall-join-none"
          label={t('surface.wall.join.none')}
          sample={createSampleLayer(layer, SAMPLE_SIZE_M, {
            bands: singleBand,
          })}
          isSelected={!isJoined}
          onPress={() => updateParams({ bands: singleBand })}
        />
        {DIRECTIONS.map(({ bandDirection, guides }) => (
          <PatternTile
            key={bandDirection}
            testID={`wall-join-${bandDirection}`}
            label={t(`surface.wall.join.${bandDirection}`)}
            sample={createSampleLayer(layer, SAMPLE_SIZE_M, {
              bandDirection,
              bands: twoBands,
            })}
            isSelected={
              isJoined && bandDirection === layer.params.bandDirection
            }
            onPress={() =>
              isJoined
                ? updateParams({ bandDirection })
                : onFirstJoin(bandDirection)
            }
          >
            <TileGuides path={guides} color="surface" />
          </PatternTile>
        ))}
      </ScrollRow>
      {isJoined && <BandActions bandIndex={bandIndex} />}
    </>
  );
}

function BandActions({ bandIndex }: { bandIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  const { layer, updateParams } = useLayerEditor<WallLayer>();
  const { bands, bandDirection } = layer.params;
  const wallLengthM =
    bandDirection === 'vertical' ? layer.widthM : layer.heightM;
  const bandLengthM = Big(wallLengthM).times(bands[bandIndex].share).toFixed(2);
  return (
    <ScrollRow>
      <Chip
        testID="wall-equal-bands"
        icon={Equal}
        label={t('surface.wall.equalBands')}
        onPress={() => updateParams({ bands: distributeBands(bands) })}
      />
      <Chip
        testID="wall-remove-band"
        icon={Trash}
        label={t('common.remove')}
        onPress={() => updateParams({ bands: removeBand(bands, bandIndex) })}
      />
      <Text
        testID="wall-band-size"
        variant="caption"
        color="textSecondary"
        isNumeric
      >
        {t(`surface.wall.bandSize.${bandDirection}`, {
          length: formatMetres(bandLengthM),
        })}
      </Text>
    </ScrollRow>
  );
}

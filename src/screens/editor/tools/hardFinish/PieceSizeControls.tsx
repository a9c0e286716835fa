import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/design-system';
import type {
  DecimalString,
  HardFinishLayer,
} from '../../../../domain/records';
import type { DecimalRule } from '../../../../domain/validation';
import { useFormat } from '../../../../hooks/useFormat';
import { sizes, spacing } from '../../../../theme/theme';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { LayerDecimalField, ScrollRow } from '../../sheet';

/** Width and length, in metres. */
const COMMON_TILE_SIZES = [
  [0.6, 0.6],
  [0.3, 0.6],
  [0.6, 1.2],
  [0.3, 0.3],
  [0.1, 0.1],
  [0.075, 0.3],
];
const COMMON_BOARD_SIZES = [
  [0.18, 1.2],
  [0.22, 2],
  [0.12, 0.6],
  [0.07, 0.35],
];

const PIECE_FIELDS = ['pieceWidthM', 'pieceLengthM'] as const;
const PIECE_SIZE_CM_RULE: DecimalRule = {
  minimum: '1',
  maximum: '500',
  maxDecimalPlaces: 2,
  isRequired: true,
};

function toCentimetres(lengthM: number): DecimalString {
  return Big(lengthM).times(100).round(2).toString();
}

function setPieceSize(
  layer: HardFinishLayer,
  field: (typeof PIECE_FIELDS)[number],
  lengthM: number,
): HardFinishLayer {
  return { ...layer, params: { ...layer.params, [field]: lengthM } };
}

export function PieceSizeChips(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { layer, updateParams } = useLayerEditor<HardFinishLayer>();
  const commonSizes =
    layer.kind === 'tile' ? COMMON_TILE_SIZES : COMMON_BOARD_SIZES;
  return (
    <ScrollRow>
      {commonSizes.map(([pieceWidthM, pieceLengthM], index) => (
        <Chip
          key={index}
          testID={`piece-size-${index}`}
          label={t('surface.hardFinish.pieceSize', {
            width: formatNumber(toCentimetres(pieceWidthM)),
            length: formatNumber(toCentimetres(pieceLengthM)),
          })}
          isSelected={
            pieceWidthM === layer.params.pieceWidthM &&
            pieceLengthM === layer.params.pieceLengthM
          }
          onPress={() => {
            // A focused size field keeps showing its typed text.
            Keyboard.dismiss();
            updateParams({ pieceWidthM, pieceLengthM });
          }}
        />
      ))}
    </ScrollRow>
  );
}

export function PieceSizeFields(): ReactElement {
  const { t } = useTranslation();
  const { layer } = useLayerEditor<HardFinishLayer>();
  return (
    <View style={styles.row}>
      {PIECE_FIELDS.map(field => (
        <LayerDecimalField<HardFinishLayer>
          key={field}
          testID={`hard-finish-${field}`}
          label={t(`surface.hardFinish.piece.${field}`)}
          value={toCentimetres(layer.params[field])}
          rule={PIECE_SIZE_CM_RULE}
          suffix={t('surface.centimetreUnit')}
          setValue={(current, lengthCm) =>
            lengthCm
              ? setPieceSize(current, field, Big(lengthCm).div(100).toNumber())
              : current
          }
          restoreValue={(current, previous) =>
            setPieceSize(current, field, previous.params[field])
          }
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, maxWidth: sizes.formMaxWidth },
  field: { flex: 1 },
});

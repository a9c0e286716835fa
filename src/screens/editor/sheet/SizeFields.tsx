import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/design-system';
import {
  isHorizontalSurface,
  setMeasuredSize,
  toSizeString,
  type Dimension,
} from '../../../domain/layers';
import type { Layer } from '../../../domain/records';
import { SIZE_RULE } from '../../../domain/validation';
import { sizes, spacing } from '../../../theme/theme';
import { useLayerEditor } from '../context/LayerEditorContext';
import { ApplySizesOffer } from './ApplySizesOffer';
import { LayerDecimalField } from './LayerDecimalField';

const DIMENSIONS: Dimension[] = ['width', 'height'];

function getHeightName(layer: Layer): 'drop' | 'length' | 'height' {
  if (layer.kind === 'curtain') {
    return 'drop';
  }
  return isHorizontalSurface(layer) ? 'length' : 'height';
}

function restoreSizes(
  layer: Layer,
  { widthM, heightM, isWidthMeasured, isHeightMeasured }: Layer,
): Layer {
  return { ...layer, widthM, heightM, isWidthMeasured, isHeightMeasured };
}

/** The selected layer's real width and height. A size shows "≈" until the user types it. */
export function SizeFields({
  focusedDimension,
}: {
  focusedDimension?: Dimension;
}): ReactElement {
  const { t } = useTranslation();
  const { layer } = useLayerEditor();
  const [hasTyped, setHasTyped] = useState(false);

  function renderField(dimension: Dimension): ReactElement {
    const isWidth = dimension === 'width';
    const isMeasured = isWidth ? layer.isWidthMeasured : layer.isHeightMeasured;
    const sizeM = isWidth ? layer.widthM : layer.heightM;
    return (
      <LayerDecimalField
        key={dimension}
        testID={`size-${dimension}`}
        label={t(`editor.size.${isWidth ? 'width' : getHeightName(layer)}`)}
        value={isMeasured ? sizeM : toSizeString(Number(sizeM))}
        rule={SIZE_RULE}
        leading={isMeasured ? null : <Text color="textSecondary">≈</Text>}
        suffix={t('common.unit.m')}
        autoFocus={dimension === focusedDimension}
        setValue={(current, lengthM) =>
          setMeasuredSize(current, dimension, lengthM)
        }
        restoreValue={restoreSizes}
        onChange={() => setHasTyped(true)}
        style={styles.field}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>{DIMENSIONS.map(renderField)}</View>
      {!(layer.isWidthMeasured && layer.isHeightMeasured) && (
        <Text variant="caption" color="textSecondary">
          {t('editor.size.estimateHint')}
        </Text>
      )}
      {hasTyped && <ApplySizesOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: sizes.formMaxWidth, gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});

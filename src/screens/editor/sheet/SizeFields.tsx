import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveDecimalField, Text } from '../../../components/design-system';
import { setMeasuredSize, type Dimension } from '../../../domain/layers';
import type { DecimalString, Layer } from '../../../domain/records';
import { SIZE_RULE } from '../../../domain/validation';
import { sizes, spacing } from '../../../theme/theme';
import { useLayerEditor } from '../context/LayerEditorContext';
import { ApplySizesOffer } from './ApplySizesOffer';

interface SizeFieldsProps {
  /** Defaults to the trade's word for the layer's kind. */
  heightLabel?: string;
  autoFocus?: boolean;
}

function getHeightName({ kind }: Layer): 'drop' | 'length' | 'height' {
  if (kind === 'curtain') {
    return 'drop';
  }
  return kind === 'floor' || kind === 'tile' || kind === 'ceiling'
    ? 'length'
    : 'height';
}

/** The selected layer's real width and height. A size shows "≈" until the user types it. */
export function SizeFields({
  heightLabel,
  autoFocus,
}: SizeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { layer } = useLayerEditor();
  const [hasTyped, setHasTyped] = useState(false);
  const handleChange = (): void => setHasTyped(true);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <SizeField
          dimension="width"
          label={t('editor.size.width')}
          autoFocus={autoFocus}
          onChange={handleChange}
        />
        <SizeField
          dimension="height"
          label={heightLabel ?? t(`editor.size.${getHeightName(layer)}`)}
          onChange={handleChange}
        />
      </View>
      {!(layer.isWidthMeasured && layer.isHeightMeasured) && (
        <Text variant="caption" color="textSecondary">
          {t('editor.size.estimateHint')}
        </Text>
      )}
      {hasTyped && <ApplySizesOffer />}
    </View>
  );
}

interface SizeFieldProps {
  dimension: Dimension;
  label: string;
  autoFocus?: boolean;
  onChange: () => void;
}

function SizeField({
  dimension,
  label,
  autoFocus,
  onChange,
}: SizeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer, amendLayer } = useLayerEditor();
  // Set from the first keystroke until the field loses focus, which together are one undo step.
  const layerBeforeTyping = useRef<Layer | null>(null);
  const isWidth = dimension === 'width';
  const isMeasured = isWidth ? layer.isWidthMeasured : layer.isHeightMeasured;

  function applyLength(lengthM: DecimalString | null): void {
    layerBeforeTyping.current ??= layer;
    const applyUpdate =
      layer === layerBeforeTyping.current ? updateLayer : amendLayer;
    applyUpdate(current => setMeasuredSize(current, dimension, lengthM));
    onChange();
  }

  function finishTyping(): void {
    layerBeforeTyping.current = null;
  }

  /** Typing "270" applies "2" before the text becomes invalid. */
  function restoreSizes(): void {
    if (layerBeforeTyping.current) {
      const { widthM, heightM, isWidthMeasured, isHeightMeasured } =
        layerBeforeTyping.current;
      amendLayer(current => ({
        ...current,
        widthM,
        heightM,
        isWidthMeasured,
        isHeightMeasured,
      }));
    }
    finishTyping();
  }

  return (
    <LiveDecimalField
      testID={`size-${dimension}`}
      label={label}
      value={isWidth ? layer.widthM : layer.heightM}
      rule={SIZE_RULE}
      leading={isMeasured ? null : <Text color="textSecondary">≈</Text>}
      suffix={t('common.unit.m')}
      autoFocus={autoFocus}
      onChange={applyLength}
      onCommit={finishTyping}
      onReject={restoreSizes}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: sizes.formMaxWidth, gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../../components/design-system';
import type { HardFinishLayer } from '../../../../domain/records';
import { GROUT_COLORS } from '../../../../domain/surface/defaults';
import { colors, radii, sizes } from '../../../../theme/theme';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ParamSlider } from '../../sheet';

const COLOR_NAMES = Object.keys(GROUT_COLORS) as (keyof typeof GROUT_COLORS)[];

export function GroutControls(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<HardFinishLayer>();
  return (
    <>
      <ParamSlider<HardFinishLayer>
        testID="grout-width"
        label={t('surface.hardFinish.grout')}
        param="groutWidthM"
        scale={1000}
        minimum={0}
        maximum={15}
        step={1}
        formatValue={value => t('surface.millimetres', { value })}
      />
      <View role="radiogroup" style={styles.row}>
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {t('surface.hardFinish.groutColorTitle')}
        </Text>
        {COLOR_NAMES.map(name => {
          const groutColor = GROUT_COLORS[name];
          const isSelected = groutColor === layer.params.groutColor;
          return (
            <Touchable
              key={name}
              testID={`grout-color-${name}`}
              role="radio"
              aria-label={t(`surface.hardFinish.groutColor.${name}`)}
              aria-checked={isSelected}
              onPress={() => updateParams({ groutColor })}
              style={styles.target}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View
                  style={[styles.swatch, { backgroundColor: groutColor }]}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: 26,
    height: 26,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
  },
});

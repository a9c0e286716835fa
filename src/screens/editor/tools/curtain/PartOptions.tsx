import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  SegmentedControl,
  Text,
} from '../../../../components/design-system';
import {
  FABRIC_FINISHES,
  removePart,
  updatePart,
  type PartRole,
} from '../../../../domain/curtain/parts';
import type { CurtainLayer } from '../../../../domain/records';
import { sizes, spacing } from '../../../../theme/theme';
import { useLayerEditor } from '../../context/LayerEditorContext';

/** A part's finish, and its removal. */
export function PartOptions({ role }: { role: PartRole }): ReactElement {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  const isLining = role === 'lining';
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary">
        {isLining
          ? t('curtain.liningHint')
          : t('curtain.finishTitle', { part: t(`pricing.role.${role}`) })}
      </Text>
      {!isLining && (
        <SegmentedControl
          testID="curtain-finish"
          options={FABRIC_FINISHES.map(value => ({
            value,
            label: t(`curtain.finish.${value}`),
          }))}
          value={layer.params[role]?.finish ?? 'matte'}
          onChange={finish =>
            updateLayer(current => updatePart(current, role, { finish }))
          }
        />
      )}
      {role !== 'main' && (
        <Button
          testID="curtain-remove-part"
          variant="secondary"
          size="small"
          label={t(`curtain.removePart.${role}`)}
          onPress={() => updateLayer(current => removePart(current, role))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: sizes.formMaxWidth, gap: spacing.sm },
});

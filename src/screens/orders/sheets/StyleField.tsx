import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { CURTAIN_THUMBNAILS } from '../../../assets/curtain-thumbnails';
import { FieldFrame, OptionTile } from '../../../components/design-system';
import { CURTAIN_STYLES } from '../../../domain/curtain/style';
import type { CurtainStyle } from '../../../domain/records';
import { useLayout } from '../../../hooks/useLayout';

/** The `style` field of a form, chosen from thumbnails. */
export function StyleField(): ReactElement {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const { value, onChange } = useField<CurtainStyle>('style').input;

  return (
    <FieldFrame testID="line-style" label={t('orders.line.style')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -margin }}
        contentContainerStyle={{ paddingHorizontal: margin }}
      >
        <View role="radiogroup" style={styles.tiles}>
          {CURTAIN_STYLES.map(style => (
            <OptionTile
              key={style}
              testID={`line-style-${style}`}
              label={t(`pricing.style.${style}`)}
              isSelected={style === value}
              onPress={() => onChange(style)}
            >
              <Image
                source={CURTAIN_THUMBNAILS.style[style]}
                style={styles.thumbnail}
              />
            </OptionTile>
          ))}
        </View>
      </ScrollView>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row' },
  thumbnail: { width: '100%', height: '100%' },
});

import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  fonts,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme/theme';
import type { ChoiceOption, ChoiceProps } from './choices';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

export interface SelectFieldProps<Value extends string>
  extends ChoiceProps<Value>,
    FieldFrameProps {
  isSearchable?: boolean;
  isDisabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  isSearchable = false,
  isDisabled = false,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The library adds Android's status bar to a position that includes it in an edge-to-edge app.
  const menuTop = Platform.OS === 'android' ? -insets.top : 0;
  const { label, testID } = frameProps;
  const items = options.map(option => ({
    ...option,
    testID: `${testID}-${option.value}`,
  }));

  function renderOption(option: ChoiceOption<Value>): ReactElement {
    return (
      <View style={styles.option}>
        <Text style={styles.optionLabel}>{option.label}</Text>
        {option.value === value && <Icon icon={Check} size={18} />}
      </View>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <Dropdown
        testID={testID}
        accessibilityLabel={label}
        data={items}
        labelField="label"
        valueField="value"
        itemTestIDField="testID"
        value={value}
        onChange={item => onChange(item.value)}
        disable={isDisabled}
        search={isSearchable}
        searchPlaceholder={t('common.search')}
        placeholder={t('common.choose')}
        autoScroll={false}
        fontFamily={fonts.regular}
        activeColor={colors.surfaceMuted}
        renderItem={renderOption}
        renderRightIcon={renderChevron}
        selectedTextProps={{ numberOfLines: 1 }}
        style={[
          inputBoxStyles.box,
          styles.control,
          isDisabled && inputBoxStyles.readOnly,
        ]}
        containerStyle={[styles.menu, { top: menuTop }]}
        selectedTextStyle={styles.value}
        placeholderStyle={styles.placeholder}
        inputSearchStyle={styles.search}
      />
    </FieldFrame>
  );
}

function renderChevron(): ReactElement {
  return <Icon icon={ChevronDown} color="textSecondary" size={18} />;
}

const styles = StyleSheet.create({
  control: { height: sizes.input },
  value: { fontSize: 16, color: colors.text },
  placeholder: { fontSize: 16, color: colors.textSecondary },
  menu: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderColor: colors.divider,
    boxShadow: shadows.floating,
  },
  search: {
    borderRadius: radii.small,
    borderColor: colors.border,
    color: colors.text,
  },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  optionLabel: { flex: 1 },
});

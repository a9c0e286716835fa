import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Settings from 'lucide-react-native/icons/settings';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, useToast } from '../components/design-system';
import { useLayout } from '../hooks/useLayout';
import { colors, radii, shadows, sizes, spacing } from '../theme/theme';

const TAB_ICONS = {
  Design: PencilRuler,
  Products: SwatchBook,
  Schemes: Images,
  Customers: Users,
  Settings,
};
const NARROW_WINDOW_WIDTH_PT = 375;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useLayout();
  const { setToastBottom } = useToast();
  const bottom = Math.max(insets.bottom, spacing.md);
  const placement = {
    bottom,
    paddingHorizontal: width < NARROW_WINDOW_WIDTH_PT ? spacing.sm : spacing.lg,
  };

  // Over the header, a toast would cut through a tab's large title.
  useFocusEffect(
    useCallback(() => {
      setToastBottom(bottom + sizes.tabBarHeight + spacing.md);
      return () => setToastBottom(null);
    }, [bottom, setToastBottom]),
  );
  return (
    <View style={[styles.container, placement]}>
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof TAB_ICONS;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              testID={`tab-${name.toLowerCase()}`}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={TAB_ICONS[name]} size={22} />
              <Text variant="tab" numberOfLines={1} allowFontScaling={false}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '100%',
    maxWidth: sizes.tabBarMaxWidth,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.card + 6,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
  selectedTab: { backgroundColor: colors.surface },
});

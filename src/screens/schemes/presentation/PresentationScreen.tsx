import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  ScreenStatusBar,
  useSaveFeedback,
} from '../../../components/design-system';
import { useSchemeToOrder } from '../../../components/orders/useSchemeToOrder';
import type { Scheme } from '../../../domain/records';
import { selectPresentedOptions } from '../../../domain/schemes/options';
import { useLayout } from '../../../hooks/useLayout';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { useRecord } from '../../../hooks/useRecord';
import { useRoomOptions } from '../../../hooks/useRoomOptions';
import { colors, spacing } from '../../../theme/theme';
import { useCompareSchemes } from '../compare/useCompareSchemes';
import { MissingSchemeScreen } from '../MissingSchemeScreen';
import { ShareSchemeButton } from '../share/ShareSchemeButton';
import { BeforeAfterView } from './BeforeAfterView';
import { OptionBar } from './OptionBar';

export function PresentationScreen({
  route,
}: StaticScreenProps<{ schemeId: string }>): ReactElement {
  const scheme = useRecord('scheme', route.params.schemeId);
  if (!scheme || scheme.deleted || scheme.isReadOnly) {
    return <MissingSchemeScreen isReadOnly={scheme?.isReadOnly} />;
  }
  return <Presentation key={scheme.id} openedScheme={scheme} />;
}

function Presentation({
  openedScheme,
}: {
  openedScheme: Scheme;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { margin, isTablet, isLandscape, isNarrow } = useLayout();
  const runSave = useSaveFeedback();
  const [arePricesHidden = false, setArePricesHidden] = useLocalValue<boolean>(
    'arePresentationPricesHidden',
  );
  const { compareSchemes, sheet: compareSheet } = useCompareSchemes({
    arePricesHidden,
  });
  const {
    orderScheme,
    isOrdering,
    sheets: orderSheets,
  } = useSchemeToOrder({ isClientFacing: true });
  const [selectedId, setSelectedId] = useState(openedScheme.id);
  const options = selectPresentedOptions(
    useRoomOptions(openedScheme.data),
    openedScheme,
  );
  const scheme = options.find(({ id }) => id === selectedId) ?? openedScheme;
  const pricesIcon = arePricesHidden ? Eye : EyeOff;
  const horizontalInsets = {
    left: insets.left + margin,
    right: insets.right + margin,
  };

  return (
    <View testID="presentation-screen" style={styles.screen}>
      <ScreenStatusBar appearance="hidden" />
      <BeforeAfterView scheme={scheme} />
      <View
        style={[
          styles.topBar,
          horizontalInsets,
          { top: insets.top + spacing.md },
        ]}
      >
        <IconButton
          testID="presentation-close"
          variant="dark"
          icon={X}
          label={t('common.close')}
          onPress={navigation.goBack}
          style={styles.closeButton}
        />
        <Button
          testID="presentation-prices"
          variant="dark"
          size="small"
          icon={isNarrow ? undefined : pricesIcon}
          label={t(
            arePricesHidden
              ? 'schemes.presentation.showPrices'
              : 'schemes.presentation.hidePrices',
          )}
          onPress={() => runSave(() => setArePricesHidden(!arePricesHidden))}
          style={styles.pricesButton}
        />
        {options.length > 1 && (
          <IconButton
            testID="presentation-compare"
            variant="dark"
            icon={Columns2}
            label={t('schemes.compare.action')}
            onPress={() => compareSchemes(options)}
          />
        )}
        <ShareSchemeButton scheme={scheme} variant="dark" />
      </View>
      <View
        style={[
          styles.bottomBar,
          (isTablet || isLandscape) && styles.bottomRow,
          horizontalInsets,
          { bottom: Math.max(insets.bottom, margin) },
        ]}
      >
        <OptionBar
          options={options}
          selectedId={scheme.id}
          arePricesHidden={arePricesHidden}
          onSelect={setSelectedId}
        />
        <Button
          testID="presentation-choose"
          variant="accent"
          trailingIcon={ArrowRight}
          label={t('schemes.actions.choose')}
          isLoading={isOrdering}
          onPress={() => orderScheme(scheme)}
        />
      </View>
      {compareSheet}
      {orderSheets}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.editorBackground,
  },
  topBar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  closeButton: { marginRight: 'auto' },
  pricesButton: { flexShrink: 1 },
  bottomBar: {
    position: 'absolute',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import roomImage from '../../assets/images/sign-in-room.jpg';
import {
  FieldScrollView,
  IconButton,
  Text,
} from '../../components/design-system';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, sizes, spacing } from '../../theme/theme';

const FORM_MAX_WIDTH_PT = 420;
const FORM_PANE_WIDTH_PT = 500;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Without it, the title is set as the app's wordmark. */
  onBack?: () => void;
  children: ReactNode;
  testID: string;
}

/** A room picture above the form, or beside it in landscape. The picture gives way to the keyboard. */
export function AuthLayout({
  title,
  subtitle,
  onBack,
  children,
  testID,
}: AuthLayoutProps): ReactElement {
  const { isLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const verticalPadding = isTablet ? 2 * spacing.xxl : spacing.xl;
  const backButtonHeight = onBack ? sizes.touchTarget + 2 * spacing.sm : 0;

  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[styles.screen, isLandscape && styles.row]}
    >
      {isLandscape && <RoomPicture onBack={onBack} />}
      <FieldScrollView
        bounces={false}
        style={isLandscape && [styles.formPane, { marginRight: insets.right }]}
        contentContainerStyle={[
          styles.scrollContent,
          isLandscape && { paddingTop: insets.top },
        ]}
      >
        {!isLandscape && (
          <RoomPicture
            onBack={onBack}
            style={{ minHeight: insets.top + backButtonHeight + radii.sheet }}
          />
        )}
        <View
          style={[
            styles.panel,
            !isLandscape && styles.overlappingPanel,
            {
              paddingTop: verticalPadding,
              paddingBottom: verticalPadding + insets.bottom,
            },
          ]}
        >
          <View style={styles.form}>
            <View style={styles.heading}>
              <Text
                role="heading"
                variant="display"
                style={!onBack && styles.wordmark}
              >
                {title}
              </Text>
              <Text color="textSecondary">{subtitle}</Text>
            </View>
            {children}
          </View>
        </View>
      </FieldScrollView>
    </KeyboardAvoidingView>
  );
}

interface RoomPictureProps {
  onBack?: () => void;
  style?: StyleProp<ViewStyle>;
}

function RoomPicture({ onBack, style }: RoomPictureProps): ReactElement {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.picture, style]}>
      <Image
        source={roomImage}
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
      {onBack && (
        <IconButton
          testID="header-back"
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
          style={{
            marginTop: insets.top + spacing.sm,
            marginLeft: insets.left + margin,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  formPane: { flexGrow: 0, width: FORM_PANE_WIDTH_PT, maxWidth: '60%' },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  picture: { flexGrow: 1, backgroundColor: colors.secondary },
  // A bundled image has an intrinsic size, which only an explicit width and height override.
  image: { position: 'absolute', width: '100%', height: '100%' },
  panel: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.background,
  },
  overlappingPanel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  form: { width: '100%', maxWidth: FORM_MAX_WIDTH_PT, gap: spacing.lg },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  wordmark: { fontSize: 42, lineHeight: 50 },
});

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  getEntryData,
  hasImage,
  selectSchemesUsing,
  type CatalogueEntry,
} from '../../../domain/products/catalogue';
import type { ProductSnapshot } from '../../../domain/records';
import { joinTextParts } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { useRecords } from '../../../hooks/useRecords';
import { sizes, spacing } from '../../../theme/theme';
import {
  Button,
  Header,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  Text,
} from '../../design-system';
import { RoomSourceSheet } from '../../schemes/RoomSourceSheet';
import { SchemeStrip } from '../../schemes/SchemeStrip';
import { useStartDesign } from '../../schemes/useStartDesign';
import { useChooseEntry } from '../useChooseEntry';
import { ProductFacts } from './ProductFacts';
import { ProductGallery } from './ProductGallery';

const HEADER_HEIGHT_PT = sizes.touchTarget + 2 * spacing.md;
const SIDE_GALLERY_WIDTH_FRACTION = 0.56;
const MAX_GALLERY_HEIGHT_FRACTION = 0.48;
const EMPTY_PHONE_GALLERY_HEIGHT_PT = 160;

interface ShowroomProps {
  entry: CatalogueEntry;
  headerActions?: ReactNode;
  /** A button beside "Try in a room". */
  footerAction?: ReactNode;
  /** Replaces the gallery when the entry has no image. */
  emptyGalleryContent?: ReactNode;
  /** Shown under the name. */
  children: ReactNode;
  testID: string;
}

/** The page that presents a product or a library item to a client. */
export function Showroom({
  entry,
  headerActions,
  footerAction,
  emptyGalleryContent,
  children,
  testID,
}: ShowroomProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { contentWidth, height, isLandscape, isTablet, margin } = useLayout();
  const { startDesign } = useStartDesign();
  const [trialProduct, setTrialProduct] = useState<ProductSnapshot>();
  const { chooseEntry, loadingId } = useChooseEntry(setTrialProduct);
  const allSchemes = useRecords('scheme');
  const schemes = useMemo(
    () => selectSchemesUsing(entry, allSchemes),
    [allSchemes, entry],
  );
  const data = getEntryData(entry);

  const sideGallerySize = {
    width: Math.round(contentWidth * SIDE_GALLERY_WIDTH_FRACTION),
    height:
      height -
      insets.top -
      HEADER_HEIGHT_PT -
      spacing.xs -
      Math.max(insets.bottom, spacing.lg),
  };
  const topGallerySize = {
    width: contentWidth,
    height:
      hasImage(entry) || isTablet
        ? Math.min(contentWidth, height * MAX_GALLERY_HEIGHT_FRACTION)
        : EMPTY_PHONE_GALLERY_HEIGHT_PT,
  };

  const gallery = (
    <ProductGallery
      entry={entry}
      size={isLandscape ? sideGallerySize : topGallerySize}
      emptyContent={emptyGalleryContent}
    />
  );

  return (
    <Screen testID={testID}>
      <Header onBack={navigation.goBack} actions={headerActions} />
      <View style={styles.panes}>
        {isLandscape && (
          <View style={[styles.sideGallery, { marginLeft: margin }]}>
            {gallery}
          </View>
        )}
        <View style={styles.details}>
          <ScreenScrollView>
            {!isLandscape && gallery}
            <View style={styles.summary}>
              <Text variant="caption" color="textSecondary">
                {joinTextParts([
                  t(`common.category.${data.category}`),
                  data.model,
                ])}
              </Text>
              <Text testID="showroom-name" role="heading" variant="display">
                {data.name}
              </Text>
              {children}
            </View>
            <ProductFacts data={data} />
            {schemes.length > 0 && (
              <Section title={t('products.detail.schemes')}>
                <SchemeStrip
                  testID="showroom-scheme"
                  schemes={schemes}
                  onOpen={schemeId =>
                    navigation.navigate('SchemeDetail', { schemeId })
                  }
                />
              </Section>
            )}
          </ScreenScrollView>
          <ScreenFooter>
            {footerAction}
            <Button
              testID="showroom-try"
              label={t('products.detail.tryInRoom')}
              isLoading={loadingId !== null}
              onPress={() => chooseEntry(entry)}
            />
          </ScreenFooter>
        </View>
      </View>
      <RoomSourceSheet
        title={t('products.detail.tryInRoom')}
        subtitle={data.name}
        isVisible={trialProduct !== undefined}
        onClose={() => setTrialProduct(undefined)}
        onSelect={room => startDesign({ room, initialProduct: trialProduct })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sideGallery: { paddingTop: spacing.xs, marginRight: spacing.sm },
  details: { flex: 1 },
  summary: { gap: spacing.xs },
});

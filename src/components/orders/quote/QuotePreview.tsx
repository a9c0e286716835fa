import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';
import { Banner, EmptyState, ProgressBar, Skeleton } from '../../design-system';
import { QuotePageView } from './QuotePageView';
import type { Quote } from './useQuote';

interface QuotePreviewProps {
  quote: Quote;
  maxPageWidth: number;
  /** Shows only the pages, `maxPageWidth` wide. They scroll sideways in a narrower parent. */
  isZoomed?: boolean;
  /** Shown above the pages. */
  banner?: ReactNode;
  /** From 0 to 1 while a quote of several pages is being exported. */
  exportProgress: number | null;
}

/** The scrolling pages of a quote, exactly as they are shared. It fills its parent. */
export function QuotePreview({
  quote,
  maxPageWidth,
  isZoomed = false,
  banner,
  exportProgress,
}: QuotePreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { margin } = useLayout();
  const [parentWidth, setParentWidth] = useState(0);
  const { content, pages, assets, status, retry } = quote;
  const hasMissingImages = status === 'incomplete';
  const listWidth = isZoomed ? maxPageWidth + 2 * margin : parentWidth;
  const pageWidth = Math.floor(Math.min(listWidth - 2 * margin, maxPageWidth));
  const hasBanner =
    Boolean(banner) || !content.businessName || hasMissingImages;

  if (status === 'failed') {
    return (
      <EmptyState
        testID="quote-error"
        icon={CircleAlert}
        title={t('quote.errorTitle')}
        message={t('quote.errorMessage')}
        actions={[
          { testID: 'quote-retry', label: t('common.retry'), onPress: retry },
        ]}
      />
    );
  }

  const banners = (
    <View style={styles.banners}>
      {banner}
      {!content.businessName && (
        <Banner
          icon={Store}
          message={t('quote.missingBusinessName')}
          actions={[
            {
              testID: 'quote-add-business',
              label: t('quote.addBusinessName'),
              onPress: () => navigation.navigate('BusinessSettings'),
            },
          ]}
        />
      )}
      {hasMissingImages && (
        <Banner
          testID="quote-missing-images"
          icon={CloudDownload}
          message={t('quote.missingImages')}
        />
      )}
    </View>
  );

  return (
    <>
      {exportProgress !== null && (
        <View style={[styles.progress, { paddingHorizontal: margin }]}>
          <ProgressBar progress={exportProgress} label={t('quote.exporting')} />
        </View>
      )}
      <ScrollView
        horizontal
        bounces={false}
        onLayout={event => setParentWidth(event.nativeEvent.layout.width)}
      >
        <FlatList
          testID="quote-preview"
          tabIndex={0}
          data={pageWidth > 0 ? pages : []}
          initialNumToRender={2}
          windowSize={3}
          style={{ width: listWidth }}
          contentContainerStyle={[
            styles.pages,
            { paddingHorizontal: (listWidth - pageWidth) / 2 },
          ]}
          ListHeaderComponent={hasBanner && !isZoomed ? banners : undefined}
          ListEmptyComponent={<Skeleton style={styles.skeleton} />}
          renderItem={({ item }) =>
            assets && (
              <QuotePageView
                page={item}
                fonts={assets.fonts}
                width={pageWidth}
              />
            )
          }
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  progress: { paddingBottom: spacing.sm },
  banners: { gap: spacing.sm },
  skeleton: { aspectRatio: 0.75 },
});

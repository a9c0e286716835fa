import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, Screen, ZoomButton } from '../../../components/design-system';
import { MediaImage } from '../../../components/media/MediaImage';
import { ImagePager } from '../../../components/products/showroom/ImagePager';
import type { Size } from '../../../domain/geometry';
import type { MediaKey } from '../../../domain/records';
import type { MediaSource } from '../../../hooks/useMediaFile';
import { colors } from '../../../theme/theme';
import { ZoomableView } from './ZoomableView';

type ProductImagesParams = {
  title: string;
  imageKeys: MediaKey[];
  source: MediaSource;
  initialIndex: number;
};

/** A product's photos at full size. */
export function ProductImagesScreen({
  route,
}: StaticScreenProps<ProductImagesParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, imageKeys, source, initialIndex } = route.params;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const imageCount = imageKeys.length;

  return (
    <Screen testID="product-images-screen">
      <Header
        title={title}
        subtitle={
          imageCount > 1
            ? t('products.images.position', {
                number: pageIndex + 1,
                imageCount,
              })
            : undefined
        }
        onBack={navigation.goBack}
        actions={
          <ZoomButton
            testID="product-images-zoom"
            isZoomed={isZoomed}
            onZoomedChange={setIsZoomed}
          />
        }
      />
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size.width > 0 && (
          <ImagePager
            testID="product-images-pager"
            pageCount={imageCount}
            pageIndex={pageIndex}
            size={size}
            isScrollEnabled={!isZoomed}
            onPageChange={setPageIndex}
            renderPage={index => (
              <ZoomableView
                size={size}
                isZoomed={isZoomed && index === pageIndex}
                onZoomedChange={setIsZoomed}
              >
                <MediaImage
                  testID={`full-image-${index}`}
                  mediaKey={imageKeys[index]}
                  source={source}
                  size="full"
                  resizeMode="contain"
                  label={t('products.images.numbered', { number: index + 1 })}
                  isBadgeHidden
                  style={[styles.image, size]}
                />
              </ZoomableView>
            )}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  image: { backgroundColor: colors.transparent },
});

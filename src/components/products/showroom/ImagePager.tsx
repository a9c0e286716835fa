import {
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp, type Size } from '../../../domain/geometry';

export interface ImagePagerHandle {
  showPage: (index: number) => void;
}

interface ImagePagerProps {
  pageCount: number;
  pageIndex: number;
  size: Size;
  isScrollEnabled?: boolean;
  renderPage: (index: number) => ReactNode;
  onPageChange: (index: number) => void;
  ref?: Ref<ImagePagerHandle>;
  testID: string;
}

/** Swipeable pages. Only the current one and its neighbours render, which bounds decoded photos. */
export function ImagePager({
  pageCount,
  pageIndex,
  size,
  isScrollEnabled = true,
  renderPage,
  onPageChange,
  ref,
  testID,
}: ImagePagerProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function showPage(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * size.width, animated: false });
  }
  useImperativeHandle(ref, () => ({ showPage }));

  return (
    <ScrollView
      // A rotation would otherwise turn the old scroll offset into another page.
      key={size.width}
      ref={scrollViewRef}
      testID={testID}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onContentSizeChange={() => showPage(pageIndex)}
      onScroll={({ nativeEvent }) =>
        onPageChange(
          clamp(
            Math.round(nativeEvent.contentOffset.x / size.width),
            0,
            pageCount - 1,
          ),
        )
      }
      style={[styles.pager, size]}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={size}>
          {Math.abs(index - pageIndex) <= 1 && renderPage(index)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, flexShrink: 0 },
});

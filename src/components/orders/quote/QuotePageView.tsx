import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import {
  drawQuotePage,
  scalePageHeight,
} from '../../../rendering/quote/drawQuotePage';
import type { QuotePage } from '../../../rendering/quote/layOutQuote';
import { recordPicture } from '../../../rendering/scene/drawing';
import type { Fonts } from '../../../rendering/text/loadFonts';
import { colors, shadows } from '../../../theme/theme';

interface QuotePageViewProps {
  page: QuotePage;
  fonts: Fonts;
  width: number;
}

/** The text that the page draws, in reading order. */
function getPageText({ elements }: QuotePage): string {
  return elements
    .flatMap(element =>
      element.type === 'text' && !element.sliceOffset ? element.text : [],
    )
    .join(', ');
}

export function QuotePageView({
  page,
  fonts,
  width,
}: QuotePageViewProps): ReactElement {
  const height = scalePageHeight(page, width);
  const picture = useMemo(
    () =>
      recordPicture({ width, height }, canvas =>
        drawQuotePage(canvas, { page, fonts, width }),
      ),
    [page, fonts, width, height],
  );
  // The canvas may have queued a draw of `picture`, so its disposal joins the same queue.
  useEffect(
    () => () =>
      scheduleOnUI(() => {
        'worklet';
        picture.dispose();
      }),
    [picture],
  );

  return (
    <View
      testID="quote-page"
      accessible
      role="img"
      aria-label={getPageText(page)}
      style={styles.page}
    >
      <Canvas colorSpace="srgb" style={{ width, height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface, boxShadow: shadows.control },
});

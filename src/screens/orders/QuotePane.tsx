import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  Screen,
  Text,
} from '../../components/design-system';
import { QuotePreview } from '../../components/orders/quote/QuotePreview';
import { useQuote } from '../../components/orders/quote/useQuote';
import { useQuoteExport } from '../../components/orders/quote/useQuoteExport';
import { spacing } from '../../theme/theme';
import { useOrderEditor } from './OrderEditorContext';
import { useOpenQuote } from './useOpenQuote';

/** At this width a whole A4 page fits the height of a tablet in landscape. */
const MAX_PAGE_WIDTH_PT = 490;

/** The live quote beside the order, on a wide window. */
export function QuotePane(): ReactElement {
  const { t } = useTranslation();
  const { summary, checkOrder } = useOrderEditor();
  const openQuote = useOpenQuote();
  const quote = useQuote(summary);
  const { shareButtonProps, printButtonProps, progress } = useQuoteExport(
    quote,
    checkOrder,
  );

  return (
    <Screen testID="quote-pane" background="secondary">
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('quote.title')}
        </Text>
        <IconButton
          testID="quote-enlarge"
          icon={Maximize2}
          label={t('orders.viewQuote')}
          onPress={openQuote}
        />
        <IconButton {...printButtonProps} />
        <Button {...shareButtonProps} size="small" />
      </View>
      <QuotePreview
        quote={quote}
        maxPageWidth={MAX_PAGE_WIDTH_PT}
        exportProgress={progress}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH_PT + 2 * spacing.xl,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});

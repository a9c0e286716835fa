import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../../hooks/useAccountServices';
import { usePlatform } from '../../../hooks/usePlatform';
import { encodeQuotePage } from '../../../rendering/quote/drawQuotePage';
import { layOutQuote } from '../../../rendering/quote/layOutQuote';
import type { QuoteAssets } from '../../../rendering/quote/quoteContent';
import { PAGE_HEIGHT } from '../../../rendering/quote/quoteStyle';
import {
  useToast,
  type IconComponent,
  type LabeledAction,
} from '../../design-system';
import type { Quote } from './useQuote';

/** About 220 and 300 dots per inch on A4. */
const PAGE_WIDTHS_PX = { share: 1800, print: 2480 };

type ExportTarget = keyof typeof PAGE_WIDTHS_PX;

interface ExportButtonProps extends LabeledAction {
  icon: IconComponent;
  isDisabled: boolean;
  isLoading: boolean;
}

interface QuoteExport {
  shareButtonProps: ExportButtonProps;
  printButtonProps: ExportButtonProps;
  /** The fraction of the pages that is written. Null unless several pages are being drawn. */
  progress: number | null;
}

/** Shares or prints the quote as PNG pages, unless `checkOrder` resolves false. */
export function useQuoteExport(
  quote: Quote,
  checkOrder: () => Promise<boolean>,
): QuoteExport {
  const { t } = useTranslation();
  const { files, share, printer } = usePlatform();
  const { mediaStore } = useAccountServices();
  const { showToast } = useToast();
  const [activeTarget, setActiveTarget] = useState<ExportTarget | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const { title } = quote.content;

  async function writePageFiles(
    target: ExportTarget,
    assets: QuoteAssets,
  ): Promise<string[]> {
    const outputDirectory = await mediaStore.resetExportDirectory();

    const pages = layOutQuote(quote.content, assets);
    const hasOnePage = pages.length === 1;
    const basePath = `${outputDirectory}/${title.replace(/\s+/g, '-')}`;
    const paths: string[] = [];
    for (const [index, page] of pages.entries()) {
      const path = hasOnePage
        ? `${basePath}.png`
        : `${basePath}-${index + 1}.png`;
      // A short page is printed at the top of a full sheet.
      const height = target === 'print' ? PAGE_HEIGHT : page.height;
      const bytes = encodeQuotePage({
        page: { ...page, height },
        fonts: assets.fonts,
        width: PAGE_WIDTHS_PX[target],
      });
      setProgress(hasOnePage ? null : (index + 1) / pages.length);
      await files.writeBytes(path, bytes);
      paths.push(path);
    }
    return paths;
  }

  async function exportQuote(target: ExportTarget): Promise<void> {
    if (!quote.assets || !(await checkOrder())) {
      return;
    }
    setActiveTarget(target);
    try {
      const paths = await writePageFiles(target, quote.assets).finally(() => {
        setActiveTarget(null);
        setProgress(null);
      });
      await (target === 'share'
        ? share.shareFiles({ title, paths, mimeType: 'image/png' })
        : printer.printPages({ title, pagePaths: paths }));
    } catch {
      showToast({ message: t('quote.exportFailed'), isError: true });
    }
  }

  function createButtonProps(
    target: ExportTarget,
    icon: IconComponent,
    label: string,
  ): ExportButtonProps {
    return {
      testID: `quote-${target}`,
      icon,
      label,
      isDisabled: !quote.assets || activeTarget !== null,
      isLoading: activeTarget === target,
      onPress: () => exportQuote(target),
    };
  }

  return {
    shareButtonProps: createButtonProps('share', Share, t('common.share')),
    printButtonProps: createButtonProps('print', Printer, t('quote.print')),
    progress,
  };
}

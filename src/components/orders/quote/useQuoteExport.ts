import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../hooks/usePlatform';
import type { FileSystem } from '../../../platform/PlatformServices';
import { encodeQuotePage } from '../../../rendering/quote/drawQuotePage';
import { layOutQuote } from '../../../rendering/quote/layOutQuote';
import type {
  QuoteAssets,
  QuoteContent,
} from '../../../rendering/quote/quoteContent';
import { PAGE_HEIGHT } from '../../../rendering/quote/quoteStyle';
import { useToast } from '../../design-system';
import type { Quote } from './useQuote';

type ExportTarget = 'share' | 'print';

interface QuoteExport {
  exportQuote: (target: ExportTarget) => Promise<void>;
  /** The export whose pages are being drawn. */
  activeTarget: ExportTarget | null;
  isDisabled: boolean;
}

async function writePageFiles({
  content,
  assets,
  target,
  files,
}: {
  content: QuoteContent;
  assets: QuoteAssets;
  target: ExportTarget;
  files: FileSystem;
}): Promise<string[]> {
  const outputDirectory = `${files.cacheDirectory}/quote`;
  await files.remove(outputDirectory);

  const pages = layOutQuote(content, assets);
  const baseName = content.title.replace(/\s+/g, '-');
  const paths: string[] = [];
  for (const [index, page] of pages.entries()) {
    const path = `${outputDirectory}/${baseName}${
      pages.length > 1 ? `-${index + 1}` : ''
    }.png`;
    // A short page is printed at the top of a full sheet.
    const height = target === 'print' ? PAGE_HEIGHT : page.height;
    await files.writeBytes(
      path,
      encodeQuotePage({ ...page, height }, assets.fonts),
    );
    paths.push(path);
  }
  return paths;
}

/** Shares or prints the quote as PNG pages, unless `checkOrder` resolves false. */
export function useQuoteExport(
  { content, assets }: Quote,
  checkOrder: () => Promise<boolean>,
): QuoteExport {
  const { t } = useTranslation();
  const { files, share, printer } = usePlatform();
  const { showToast } = useToast();
  const [activeTarget, setActiveTarget] = useState<ExportTarget | null>(null);

  async function exportQuote(target: ExportTarget): Promise<void> {
    if (!assets || !(await checkOrder())) {
      return;
    }
    setActiveTarget(target);
    try {
      const paths = await writePageFiles({
        content,
        assets,
        target,
        files,
      }).finally(() => setActiveTarget(null));
      const { title } = content;
      await (target === 'share'
        ? share.shareFiles({ title, paths, mimeType: 'image/png' })
        : printer.printPages({ title, pagePaths: paths }));
    } catch {
      showToast({ message: t('quote.exportFailed'), isError: true });
    }
  }

  return {
    exportQuote,
    activeTarget,
    isDisabled: !assets || activeTarget !== null,
  };
}

import { layOutQuote } from '../layOutQuote';
import { PAGE_HEIGHT, PAGE_MARGIN } from '../quoteStyle';
import { loadFonts } from '../../text/loadFonts';
import { createInMemoryPlatformServices } from '../../../testing/createInMemoryPlatformServices';
import { buildItemLine, buildSpace } from '../../../testing/factories/order';
import { buildSettings } from '../../../testing/factories/settings';
import { loadQuoteBuilder } from '../../../testing/loadQuoteBuilder';

let buildQuoteContent;
let assets;

beforeAll(async () => {
  buildQuoteContent = await loadQuoteBuilder();
  assets = {
    fonts: await loadFonts(createInMemoryPlatformServices()),
    images: new Map(),
  };
});

function buildItemSpaces(rowCount) {
  const itemLines = Array.from({ length: rowCount }, (_value, index) =>
    buildItemLine({ name: `Cushion ${index}` }),
  );
  return [buildSpace({ itemLines })];
}

const listTexts = page => page.elements.flatMap(element => element.text ?? []);

describe('layOutQuote', () => {
  const layOutRows = rowCount =>
    layOutQuote(
      buildQuoteContent({ spaces: buildItemSpaces(rowCount) }),
      assets,
    );

  it('fits 12 rows on one page', () => {
    expect(layOutRows(12)).toHaveLength(1);
  });

  it('numbers the pages of 80 rows', () => {
    const pageLabels = layOutRows(80).map(page => listTexts(page).at(-1));

    expect(pageLabels).toEqual([
      'Page 1 of 4',
      'Page 2 of 4',
      'Page 3 of 4',
      'Page 4 of 4',
    ]);
  });

  it('puts the totals of 80 rows on the last page only', () => {
    expect(
      layOutRows(80).map(page => listTexts(page).includes('Outstanding')),
    ).toEqual([false, false, false, true]);
  });

  it('prints each of 80 rows once and in order', () => {
    const names = layOutRows(80)
      .flatMap(listTexts)
      .filter(text => text.startsWith('Cushion'));

    expect(names).toEqual(
      buildItemSpaces(80)[0].itemLines.map(line => line.name),
    );
  });

  it('keeps terms of 4,000 characters inside the pages', () => {
    const pages = layOutQuote(
      buildQuoteContent({
        settings: buildSettings({ terms: 'Deposit first\n'.repeat(285) }),
      }),
      assets,
    );

    const bottoms = pages.flatMap(page =>
      page.elements.map(({ y, height }) => PAGE_MARGIN + y + height),
    );

    expect(Math.max(...bottoms)).toBeLessThan(PAGE_HEIGHT);
  });

  it('keeps the totals under the rows when only the terms overflow', () => {
    const [firstPage] = layOutQuote(
      buildQuoteContent({
        spaces: buildItemSpaces(8),
        settings: buildSettings({ terms: 'Deposit first\n'.repeat(20) }),
      }),
      assets,
    );

    expect(listTexts(firstPage)).toContain('Outstanding');
  });

  describe('with pictures', () => {
    const picture = { width: () => 1600, height: () => 1200 };
    const layOutSpaces = spaces =>
      layOutQuote(
        buildQuoteContent({
          spaces: spaces.map(space => ({ ...space, imageKey: 'room' })),
        }),
        { ...assets, images: new Map([['room', picture]]) },
      );

    it('crops the picture to fit 11 rows on one page', () => {
      expect(layOutSpaces(buildItemSpaces(11))).toHaveLength(1);
    });

    it('shows over half the height of each picture in a long quote', () => {
      const spaces = Array(6).fill(7).flatMap(buildItemSpaces);

      const visibleFractions = layOutSpaces(spaces)
        .flatMap(page => page.elements)
        .filter(element => element.type === 'image')
        .map(
          ({ width, height }) =>
            height / width / (picture.height() / picture.width()),
        );

      expect(visibleFractions.filter(fraction => fraction > 0.5)).toHaveLength(
        6,
      );
    });
  });

  it.each(['王芳', 'Tom <b> & Sons'])(
    'prints the customer %s as typed',
    customerName => {
      const [page] = layOutQuote(buildQuoteContent({ customerName }), assets);

      expect(listTexts(page)).toContain(customerName);
    },
  );
});

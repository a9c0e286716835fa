import Big from 'big.js';
import * as fc from 'fast-check';
import i18next from 'i18next';

import { convertLayersToLines } from '../../../domain/orders/convertLayersToLines';
import { summarizeOrder } from '../../../domain/orders/summarizeOrder';
import { estimateScheme } from '../../../domain/pricing/estimate';
import { priceOrder } from '../../../domain/pricing/priceOrder';
import { useFormat } from '../../../hooks/useFormat';
import { layOutQuote } from '../../../rendering/quote/layOutQuote';
import { PAGE_HEIGHT, PAGE_MARGIN } from '../../../rendering/quote/quoteStyle';
import { loadFonts } from '../../../rendering/text/loadFonts';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildLocalRecord } from '../../../testing/factories/localRecord';
import {
  buildCurtainLine,
  buildCurtainPart,
  buildItemLine,
  buildOrderData,
  buildPaymentData,
  buildSpace,
} from '../../../testing/factories/order';
import { buildProductSnapshot } from '../../../testing/factories/product';
import {
  buildCharge,
  buildSettings,
} from '../../../testing/factories/settings';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { renderHookWithProviders } from '../../../testing/renderWithProviders';
import { createQuoteContent } from '../quote/createQuoteContent';

let format;
let assets;

beforeAll(async () => {
  const { result, platform } = await renderHookWithProviders(useFormat);
  format = result.current;
  assets = { fonts: await loadFonts(platform), images: new Map() };
});

function createContent({
  customerName = 'Mara Ellis',
  settings = buildSettings(),
  paymentAmounts = [],
  ...order
}) {
  const payments = paymentAmounts.map(amount =>
    buildLocalRecord('payment', buildPaymentData({ amount })),
  );
  const summary = summarizeOrder({
    id: 'order-3f2a',
    data: buildOrderData(order),
    payments,
  });
  return createQuoteContent({
    summary,
    customerName,
    settings,
    t: i18next.t,
    format,
  });
}

function buildItemSpaces(rowCount) {
  const itemLines = Array.from({ length: rowCount }, (_value, index) =>
    buildItemLine({ name: `Cushion ${index}` }),
  );
  return [buildSpace({ itemLines })];
}

const listTexts = page => page.elements.flatMap(element => element.text ?? []);
const listRows = content =>
  content.spaces.flatMap(space => space.groups).flatMap(group => group.rows);

describe('createQuoteContent', () => {
  it('heads the rows of a curtain line with its name, style and size', () => {
    const line = buildCurtainLine({ widthM: '3.3', dropM: '2.42' });

    const content = createContent({
      spaces: [buildSpace({ curtainLines: [line] })],
    });

    expect(content.spaces[0].groups[0].heading).toBe(
      'Picture window · pinch pleat · 3.30 × 2.42 m',
    );
  });

  it('marks a quote with a blocked row instead of printing the row as zero', () => {
    const line = buildCurtainLine({ parts: [buildCurtainPart()] });

    const content = createContent({
      spaces: [buildSpace({ curtainLines: [line] })],
    });

    expect([content.notice, listRows(content)[0].amount]).toEqual([
      'Not final',
      '—',
    ]);
  });

  it('omits the subtotal when there is no discount or tax', () => {
    expect(createContent({}).adjustments).toEqual([]);
  });

  it('shows an overpayment', () => {
    const content = createContent({
      spaces: buildItemSpaces(50),
      paymentAmounts: ['3000', '3000'],
    });

    expect(content.outstanding).toMatchObject({
      label: 'Overpaid',
      value: 'US$1,000.00',
    });
  });
});

describe('a generated scheme', () => {
  const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 150 };
  const generateDecimal = (min, max, fractionDigits) =>
    fc
      .integer({ min, max })
      .map(value => (value / 10 ** fractionDigits).toFixed(fractionDigits));
  const parseMinorUnits = text =>
    Number(text.replace('−', '-').replace(/[^\d-]/g, ''));

  function generateLayer(buildLayer, product) {
    return fc
      .record({
        widthM: generateDecimal(10, 2000, 2),
        heightM: generateDecimal(10, 900, 2),
        price: generateDecimal(0, 500_000, 3),
      })
      .map(({ price, ...sizes }) =>
        buildLayer({
          ...sizes,
          productSnapshots: [buildProductSnapshot({ ...product, price })],
        }),
      );
  }

  const schemes = fc.record({
    layers: fc.array(
      fc.oneof(
        generateLayer(buildCurtainLayer, { patternRepeatM: '0.32' }),
        generateLayer(buildCurtainLayer, { fixedHeight: true }),
        generateLayer(buildWallLayer, {
          unit: 'roll',
          rollWidthM: '0.53',
          rollLengthM: '10.05',
        }),
        generateLayer(buildWallLayer, { unit: 'm2', rollWidthM: '2.85' }),
        generateLayer(buildHardFinishLayer, { unit: 'm2', category: 'tile' }),
      ),
      { minLength: 1 },
    ),
    settings: fc
      .record({
        currency: fc.constantFrom('USD', 'JPY', 'KWD'),
        taxRate: generateDecimal(0, 2500, 4),
      })
      .map(terms =>
        buildSettings({
          ...terms,
          charges: [
            buildCharge(),
            buildCharge({ basis: 'perWidthMetre', price: '45.55' }),
          ],
        }),
      ),
  });

  function buildSchemeOrder({ layers, settings }) {
    const { currency, taxRate } = settings;
    return {
      spaces: [buildSpace(convertLayersToLines({ layers, settings }))],
      currency,
      taxRate,
    };
  }

  it('has the same total in the estimate, the order and the quote', async () => {
    await fc.assert(
      fc.property(schemes, scheme => {
        const order = buildSchemeOrder(scheme);
        const { total } = estimateScheme(scheme);

        expect(priceOrder(buildOrderData(order)).total).toBe(total);
        expect(parseMinorUnits(createContent(order).total.value)).toBe(
          parseMinorUnits(total),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('prints rows, a discount and tax that add up to the printed total', async () => {
    await fc.assert(
      fc.property(
        schemes,
        generateDecimal(0, 50_000, 2),
        (scheme, discount) => {
          const content = createContent({
            ...buildSchemeOrder(scheme),
            discount,
          });
          const printedAmounts = [
            ...listRows(content).map(row => row.amount),
            ...content.adjustments
              .filter(({ label }) => label !== 'Subtotal')
              .map(({ value }) => value),
          ];

          const sum = printedAmounts.reduce(
            (total, amount) => total + parseMinorUnits(amount),
            0,
          );

          expect(sum).toBe(parseMinorUnits(content.total.value));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('prints each amount as the printed quantity times the printed price', async () => {
    const parseDecimal = text => Big(text.replace(/[^\d.]/g, ''));

    await fc.assert(
      fc.property(schemes, scheme => {
        for (const { quantity, price, amount } of listRows(
          createContent(buildSchemeOrder(scheme)),
        )) {
          const [, fraction = ''] = amount.split('.');
          const expected = parseDecimal(quantity)
            .times(parseDecimal(price))
            .toFixed(fraction.length);

          expect(amount.replace(/,/g, '')).toBe(expected);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('layOutQuote', () => {
  const layOutRows = rowCount =>
    layOutQuote(createContent({ spaces: buildItemSpaces(rowCount) }), assets);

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
      createContent({
        settings: buildSettings({ terms: 'Deposit first\n'.repeat(285) }),
      }),
      assets,
    );

    const bottoms = pages.flatMap(page =>
      page.elements.map(({ y, height }) => PAGE_MARGIN + y + height),
    );

    expect(Math.max(...bottoms)).toBeLessThan(PAGE_HEIGHT);
  });

  it.each(['王芳', 'Tom <b> & Sons'])(
    'prints the customer %s as typed',
    customerName => {
      const [page] = layOutQuote(createContent({ customerName }), assets);

      expect(listTexts(page)).toContain(customerName);
    },
  );
});

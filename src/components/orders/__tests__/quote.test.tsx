import Big from 'big.js';
import * as fc from 'fast-check';

import { convertLayersToLines } from '../../../domain/orders/convertLayersToLines';
import { estimateScheme } from '../../../domain/pricing/estimate';
import { priceOrder } from '../../../domain/pricing/priceOrder';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import {
  buildCurtainLine,
  buildCurtainPart,
  buildItemLine,
  buildOrderData,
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
import { loadQuoteBuilder } from '../../../testing/loadQuoteBuilder';

let buildQuoteContent;

beforeAll(async () => {
  buildQuoteContent = await loadQuoteBuilder();
});

const listRows = content =>
  content.spaces.flatMap(space => space.groups).flatMap(group => group.rows);

describe('createQuoteContent', () => {
  it('heads the rows of a curtain line with its name, style and size', () => {
    const line = buildCurtainLine({ widthM: '3.3', dropM: '2.42' });

    const content = buildQuoteContent({
      spaces: [buildSpace({ curtainLines: [line] })],
    });

    expect(content.spaces[0].groups[0].heading).toBe(
      'Picture window · pinch pleat · 3.30 × 2.42 m',
    );
  });

  it('marks a quote with a blocked row instead of printing the row as zero', () => {
    const line = buildCurtainLine({ parts: [buildCurtainPart()] });

    const content = buildQuoteContent({
      spaces: [buildSpace({ curtainLines: [line] })],
    });

    expect([content.notice, listRows(content)[0].amount]).toEqual([
      'Not final',
      '—',
    ]);
  });

  it.each([
    [['New room'], ['Your room']],
    [
      ['Study', 'New room'],
      ['Study', 'Room 2'],
    ],
  ])('heads the spaces %j with %j', (names, expectedHeadings) => {
    const spaces = names.map(name =>
      buildSpace({ name, itemLines: [buildItemLine()] }),
    );

    const content = buildQuoteContent({ spaces });

    expect(content.spaces.map(({ name }) => name)).toEqual(expectedHeadings);
  });

  it('omits the subtotal when there is no discount or tax', () => {
    expect(buildQuoteContent({}).adjustments).toEqual([]);
  });

  it('shows an overpayment', () => {
    const content = buildQuoteContent({
      spaces: [
        buildSpace({ itemLines: [buildItemLine({ unitPrice: '5000' })] }),
      ],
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
        expect(parseMinorUnits(buildQuoteContent(order).total.value)).toBe(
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
          const content = buildQuoteContent({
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
          buildQuoteContent(buildSchemeOrder(scheme)),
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

import {
  buildCurtainLine,
  buildCurtainPart,
} from '../../../testing/factories/order';
import { buildProductSnapshot } from '../../../testing/factories/product';
import {
  buildCharge,
  buildSettings,
} from '../../../testing/factories/settings';
import { priceLine } from '../priceOrder';

const buildPart = (product = {}, overrides = {}) =>
  buildCurtainPart({ product: buildProductSnapshot(product), ...overrides });
const MAIN = buildPart();
const SHEER = buildPart(
  { rollWidthM: '3', fixedHeight: true },
  { role: 'sheer' },
);
const SHORT_FABRIC = { rollWidthM: '2.8', fixedHeight: true };

function priceCurtain(overrides) {
  return priceLine(
    { kind: 'curtain', line: buildCurtainLine(overrides) },
    buildSettings(),
  ).rows;
}

const listQuantities = rows => rows.map(row => row.quantity);

describe('curtain parts', () => {
  it('prices the main fabric and a fixed-height sheer as two rows', () => {
    expect(listQuantities(priceCurtain({ parts: [MAIN, SHEER] }))).toEqual([
      '15.0',
      '6.2',
    ]);
  });

  it('uses the depth of a valance as its drop', () => {
    const [row] = priceCurtain({
      widthM: '2.5',
      parts: [buildPart({ rollWidthM: '1.5' }, { role: 'valance' })],
    });

    expect(row).toMatchObject({ quantity: '2.6', working: { panelCount: 4 } });
  });

  it('prices a Roman blind and its lining flat, and its sheer at the fullness of the line', () => {
    const parts = [
      buildPart({ rollWidthM: '1.5' }),
      buildPart({ rollWidthM: '1.5' }, { role: 'lining' }),
      SHEER,
    ];

    const rows = priceCurtain({
      style: 'roman',
      widthM: '1.2',
      dropM: '1.5',
      parts,
    });

    expect(listQuantities(rows)).toEqual(['1.8', '1.8', '2.6']);
  });

  it('uses the roll width of the lining', () => {
    const [row] = priceCurtain({
      parts: [buildPart({ rollWidthM: '1.37' }, { role: 'lining' })],
    });

    expect(row).toMatchObject({ quantity: '15.0', working: { panelCount: 5 } });
  });

  it('lets a part override the fullness', () => {
    expect(
      listQuantities(
        priceCurtain({ parts: [MAIN, { ...SHEER, fullness: '3' }] }),
      ),
    ).toEqual(['15.0', '9.2']);
  });

  it('divides the drop between a horizontal band and the main fabric', () => {
    const rows = priceCurtain({
      parts: [MAIN, buildPart({}, { bandHeightM: '0.5' })],
    });

    expect(listQuantities(rows)).toEqual(['12.5', '4.0']);
  });

  it('blocks the main fabric when a horizontal band takes the whole drop', () => {
    const [row] = priceCurtain({
      dropM: '0.5',
      parts: [MAIN, buildPart({}, { bandHeightM: '0.5' })],
    });

    expect(row).toMatchObject({ blocker: 'bandExceedsDrop', amount: null });
  });

  it('warns that a fixed-height fabric is too short and keeps its quantity', () => {
    const [row] = priceCurtain({
      dropM: '3.0',
      parts: [buildPart(SHORT_FABRIC)],
    });

    expect(row).toMatchObject({ quantity: '6.2', warning: 'fabricTooShort' });
  });

  it('applies the panel formula to a fixed-height fabric that is cut in widths', () => {
    const [row] = priceCurtain({
      dropM: '3.0',
      parts: [buildPart(SHORT_FABRIC, { isCutInWidths: true })],
    });

    expect(row).toMatchObject({ quantity: '9.9', warning: null });
  });

  it('prices an overridden quantity and marks it as edited', () => {
    const [row] = priceCurtain({
      parts: [{ ...MAIN, quantityOverride: '16' }],
    });

    expect(row).toMatchObject({
      amount: '768.00',
      calculatedQuantity: '15.0',
      isQuantityEdited: true,
    });
  });

  it.each([
    ['missingProduct', { parts: [buildCurtainPart()] }],
    ['missingSize', { widthM: null, parts: [MAIN] }],
    ['missingRollSize', { parts: [buildPart({ rollWidthM: null })] }],
    ['missingPrice', { parts: [buildPart({ price: null })] }],
  ])('gives no amount to a row with %s', (blocker, overrides) => {
    expect(priceCurtain(overrides)).toMatchObject([{ blocker, amount: null }]);
  });

  it('accepts a price of zero', () => {
    expect(priceCurtain({ parts: [buildPart({ price: '0' })] })).toMatchObject([
      { blocker: null, amount: '0.00' },
    ]);
  });
});

describe('curtain charges', () => {
  const MAKING = buildCharge();
  const POLE = buildCharge({
    name: 'Pole',
    price: '45',
    basis: 'perWidthMetre',
    appliesTo: 'poles',
  });
  const priceCharges = overrides =>
    priceCurtain({ parts: [MAIN], ...overrides }).filter(
      row => row.role === 'charge',
    );

  it('charges making but no pole on a track', () => {
    expect(
      priceCharges({ hardware: 'track', charges: [MAKING, POLE] }),
    ).toMatchObject([{ name: 'Making-up', amount: '190.00' }]);
  });

  it('charges a pole by the width of the window', () => {
    expect(priceCharges({ charges: [POLE] })).toMatchObject([
      { amount: '135.00' },
    ]);
  });

  it('charges neither curtain making nor a pole on a blind', () => {
    expect(priceCharges({ style: 'roman', charges: [MAKING, POLE] })).toEqual(
      [],
    );
  });

  it.each([
    ['curtains', '3'],
    ['sheers', '5'],
    ['everyWindow', '8'],
  ])('counts the panels of %s', (appliesTo, quantity) => {
    const parts = [
      buildPart({ rollWidthM: '2.8' }),
      SHEER,
      buildPart({}, { role: 'lining' }),
    ];

    expect(
      priceCharges({ parts, charges: [buildCharge({ appliesTo })] }),
    ).toMatchObject([{ quantity }]);
  });

  it('blocks a per-panel charge until the fabric is chosen', () => {
    expect(
      priceCharges({ parts: [buildCurtainPart()], charges: [MAKING] }),
    ).toMatchObject([{ blocker: 'missingPanelCount' }]);
  });
});

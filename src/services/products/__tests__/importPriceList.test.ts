import * as fc from 'fast-check';
import { createImportOptions } from '../../../domain/products/priceList/importOptions';
import { buildLocalRecord } from '../../../testing/factories/localRecord';
import { buildProductData } from '../../../testing/factories/product';
import { openStores } from '../../../testing/openStores';
import { InMemoryFileSystem } from '../../../testing/platform/InMemoryFileSystem';
import { applyImportPlan, planImport, readPriceList } from '../importPriceList';

async function readFile(content) {
  const files = new InMemoryFileSystem();
  const bytes = Buffer.from(content);
  await files.writeBytes('/prices.csv', bytes);
  return readPriceList(files, { path: '/prices.csv', sizeBytes: bytes.length });
}

async function planFile(content, products = []) {
  const { priceList } = await readFile(content);
  return planImport({
    priceList,
    products,
    options: {
      ...createImportOptions(priceList, 'curtainFabric', '.'),
      currency: 'EUR',
    },
  });
}

async function readProducts(content, products = []) {
  const plan = await planFile(content, products);
  return plan.acceptedRows.map(row => row.data);
}

function buildProduct(overrides = {}) {
  return buildLocalRecord('product', buildProductData(overrides));
}

describe('reading', () => {
  it.each([
    ['no irregularities', 'Name,Price,Width\nBouclé,1250.5,1.4'],
    ['a BOM and CRLF', '\ufeff"Name",Price,Width\r\nBouclé,1250.5,1.4\r\n'],
    ['semicolons and decimal commas', 'Name;Price;Width\nBouclé;1.250,5;1,4'],
    ['tabs', 'Name\tPrice\tWidth\nBouclé\t1250.5\t1.4'],
    ['a currency sign', 'Name,Price,Width\nBouclé,"€1,250.5",1.4'],
    ['a currency code', 'Name;Price;Width\nBouclé;1\u00a0250,5 EUR;1,4'],
    [
      'a title and empty rows',
      'Prices, spring\n;;\nName;Price;Width\n\nBouclé;1250,5;1,4\n;;',
    ],
    ['padded cells', ' NAME , price ,width\n Bouclé , 1250.5 , 1.4 '],
    [
      'centimetres in the header',
      'Name,Price per m,Width (cm)\nBouclé,1250.5,140',
    ],
    ['full-width brackets', 'Name,Price,Width（cm）\nBouclé,1250.5,140'],
    ['centimetres in the cell', 'Name,Price,Width\nBouclé,1250.5,140 cm'],
    ['floating-point noise', 'Name,Price,Width\nBouclé,1250.4999999999998,1.4'],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readProducts(content)).toMatchObject([
      { name: 'Bouclé', price: '1250.5', rollWidthM: '1.4' },
    ]);
  });

  it('reads any price as a German spreadsheet formats it', async () => {
    const { format } = new Intl.NumberFormat('de-DE', {
      style: 'currency',
      currency: 'EUR',
    });

    await fc.assert(
      fc.asyncProperty(fc.nat(), async cents => {
        const [product] = await readProducts(
          `Name;Price\nLinen;${format(cents / 100)}`,
        );
        expect(product.price).toBe((cents / 100).toFixed(2));
      }),
      { seed: 1 },
    );
  });

  it('decides "1.200" from the other prices of the file', async () => {
    expect(
      await readProducts('Name;Price\nSofa;1.200\nLinen;48,50'),
    ).toMatchObject([{ price: '1200' }, { price: '48.50' }]);
  });

  it('uses the default category only for a row without a known one', async () => {
    expect(
      await readProducts(
        'Name,Price,Category\nWillow,120,Wallpapers\nLinen,48,Spring range',
      ),
    ).toMatchObject([
      { category: 'wallpaper', unit: 'roll' },
      { category: 'curtainFabric', unit: 'm' },
    ]);
  });

  it.each([
    ['Length (yd)', '11', '10.058'],
    ['Length (ft)', '33', '10.058'],
    ['Length', '11 yards', '10.058'],
    ['Length (inch)', '100', '2.54'],
  ])('converts "%s" of %s to %s m', async (header, cell, rollLengthM) => {
    expect(
      await readProducts(
        `Name,Type,Price,${header}\nWillow,Wallpaper,120,${cell}`,
      ),
    ).toMatchObject([{ rollLengthM }]);
  });

  it.each([
    ['Price per m²', 'm2'],
    ['Price (€/sq m)', 'm2'],
    ['Price per metre incl. VAT', 'm'],
    ['Price per unit', 'm'],
  ])('prices wall cloth under "%s" per %s', async (header, unit) => {
    expect(
      await readProducts(`Name,Type,${header}\nSilk,Wall cloth,30`),
    ).toMatchObject([{ unit }]);
  });

  it.each(['Price per m^2', 'Price per m sq', 'Price per metre squared'])(
    'prices flooring under "%s" per square metre',
    async header => {
      expect(
        await readProducts(`Name,Type,${header}\nOak,Flooring,60`),
      ).toMatchObject([{ unit: 'm2' }]);
    },
  );

  it.each([
    'Price per m/roll',
    'Price per metre or roll',
    'Price (per roll or per m)',
  ])('gives each category its own unit under "%s"', async header => {
    expect(
      await readProducts(
        `Name,Type,${header}\nLinen,Fabric,48\nWillow,Wallpaper,120`,
      ),
    ).toMatchObject([{ unit: 'm' }, { unit: 'roll' }]);
  });

  it.each([
    ['3,', true],
    ['1.4,', false],
    ['3,no', false],
  ])(
    'reads a new sheer with "%s" as fixed height %s',
    async (cells, fixedHeight) => {
      expect(
        await readProducts(
          `Name,Type,Price,Width,Railroaded\nMist,Sheer,22,${cells}`,
        ),
      ).toMatchObject([{ fixedHeight }]);
    },
  );

  it('keeps a model that only resembles scientific notation', async () => {
    expect(
      await readProducts('Name,Model,Price\nLinen,12E-04,48'),
    ).toMatchObject([{ model: '12E-04' }]);
  });

  it('keeps the first row of a file without a header', async () => {
    const { priceList } = await readFile('Linen,48\nVelvet,72');

    expect(priceList.rows).toHaveLength(2);
  });

  it('accepts 20,000 rows', async () => {
    const { priceList } = await readFile(
      `Name,Price${'\nLinen,48'.repeat(20_000)}`,
    );

    expect(priceList.rows).toHaveLength(20_000);
  });

  it.each([
    [
      'Windows-1252 text',
      'notUtf8',
      Buffer.from('Name,Price\nBouclé,48', 'latin1'),
    ],
    ['UTF-16 text', 'notUtf8', Buffer.from('Name,Price\nLinen,48', 'utf16le')],
    ['no content', 'empty', ''],
    ['only a header', 'empty', 'Name,Price\n'],
    ['an unclosed quote', 'unmatchedQuote', 'Name,Price\n"Linen,48\nVelvet,72'],
    ['20,001 rows', 'tooManyRows', `Name,Price${'\nLinen,48'.repeat(20_001)}`],
    ['more than 10 MB', 'tooLarge', Buffer.alloc(10 * 1024 * 1024 + 1)],
  ])('refuses a file with %s as %s', async (_description, status, content) => {
    expect(await readFile(content)).toMatchObject({ status });
  });
});

describe('planning', () => {
  it.each([
    [',V-1,72,,', { field: 'name', error: { code: 'required' } }],
    ['Velvet,V-1,,,', { field: 'price', error: { code: 'required' } }],
    ['Velvet,V-1,POA,,', { field: 'price', error: { code: 'notNumber' } }],
    ['Velvet,V-1,-5,,', { field: 'price', error: { code: 'tooSmall' } }],
    [
      'Velvet,V-1,72,140,',
      { field: 'rollWidthM', error: { code: 'notMetres' } },
    ],
    ['Velvet,V-1,1.28E+03,,', { code: 'scientificNotation', field: 'price' }],
    ['Velvet,5.01235E+12,72,,', { code: 'scientificNotation', field: 'model' }],
    ['Velvet,V-1,£72,,', { code: 'otherCurrency' }],
    ['Velvet,V-1,72 USD,,', { code: 'otherCurrency' }],
    ['Velvet,V-1,72,,yard', { code: 'wrongUnit' }],
    ['Velvet,V-1,1,200,1.4,m', { code: 'extraCells' }],
    ['Total,,48,,', { code: 'total' }],
    ['Velvet,l-1,72,,', { code: 'repeated', firstRowNumber: 2 }],
  ])('refuses the row "%s"', async (line, refusal) => {
    const plan = await planFile(
      `Name,Model,Price,Width,Unit\nLinen,L-1,48,,\n\n${line}`,
    );

    expect(plan.refusedRows).toMatchObject([{ rowNumber: 4, refusal }]);
  });

  it.each([
    ['Price per yard', 'wrongUnit'],
    ['Price ($)', 'otherCurrency'],
    ['price_gbp', 'otherCurrency'],
  ])('refuses a price under "%s" as %s', async (header, code) => {
    const plan = await planFile(`Name,${header}\nLinen,48`);

    expect(plan.refusedRows).toMatchObject([{ refusal: { code } }]);
  });

  it('changes only the filled cells of the product with the same model', async () => {
    const product = buildProduct({
      model: 'LN-204',
      category: 'sheer',
      notes: 'Dry clean',
    });

    expect(
      await readProducts('SKU,Price,Notes\nLN-204,52,', [product]),
    ).toEqual([{ ...product.data, price: '52' }]);
  });

  it('refuses a model that two products share', async () => {
    const plan = await planFile('Model,Price\nLN-204,52', [
      buildProduct(),
      buildProduct(),
    ]);

    expect(plan.refusedRows).toMatchObject([
      { refusal: { code: 'severalMatches' } },
    ]);
  });
});

describe('saving', () => {
  it('changes nothing when the same file is imported again', async () => {
    const content = 'Name,Model,Price\nLinen,L-1,48\nVelvet,,72';
    const { recordStore } = await openStores();
    await applyImportPlan(recordStore, await planFile(content));

    const plan = await planFile(content, recordStore.getRecords('product'));

    expect(plan.acceptedRows.map(row => row.action)).toEqual(['keep', 'keep']);
  });

  it('keeps an edit that was made after the preview', async () => {
    const { recordStore } = await openStores();
    const product = await recordStore.createRecord(
      'product',
      buildProductData(),
    );
    const plan = await planFile('Model,Price\nLN-204,52', [product]);
    await recordStore.updateRecord('product', product.id, { name: 'Flax' });

    await applyImportPlan(recordStore, plan);

    expect(recordStore.getRecord('product', product.id).data).toMatchObject({
      name: 'Flax',
      price: '52',
    });
  });
});

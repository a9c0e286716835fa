import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import sharp from 'sharp';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildProductData } from '../../../testing/factories/product';
import { buildSettings } from '../../../testing/factories/settings';
import { pressControl, typeText } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { BusinessSettingsScreen } from '../BusinessSettingsScreen';
import { ChargeSettingsScreen } from '../ChargeSettingsScreen';
import { CurrencySettingsScreen } from '../CurrencySettingsScreen';
import { CurtainSettingsScreen } from '../CurtainSettingsScreen';

let services;

beforeEach(async () => {
  services = await createTestAccountServices();
  await services.recordStore.saveRecord(
    'settings',
    services.user.id,
    buildSettings(),
  );
});

const getStoredSettings = () =>
  services.recordStore.getRecord('settings', services.user.id).data;

describe('BusinessSettingsScreen', () => {
  beforeEach(async () => {
    await renderWithProviders(<BusinessSettingsScreen />, { services });
  });

  it('saves the business name without surrounding spaces', async () => {
    await typeText('business-name', ' Linen House ');
    await pressControl('business-settings-submit');

    expect(getStoredSettings().businessName).toBe('Linen House');
  });

  it('keeps the terms that another device saved while the form was open', async () => {
    await typeText('business-name', 'Linen House');
    await act(() =>
      services.recordStore.updateRecord('settings', services.user.id, {
        terms: '50% deposit',
      }),
    );

    await pressControl('business-settings-submit');

    expect(getStoredSettings().terms).toBe('50% deposit');
  });

  it('saves a chosen logo with its transparency', async () => {
    const { platform, mediaStore } = services;
    const logo = sharp({
      create: { width: 8, height: 8, channels: 4, background: '#00000000' },
    });
    await platform.files.writeBytes(
      '/cache/logo.png',
      await logo.png().toBuffer(),
    );
    jest
      .spyOn(platform.photoPicker, 'pickPhotos')
      .mockResolvedValue(['/cache/logo.png']);

    await pressControl('business-choose-logo');
    await pressControl('business-settings-submit');

    const storedBytes = await mediaStore.readBytes(getStoredSettings().logoKey);
    expect((await sharp(Buffer.from(storedBytes)).stats()).isOpaque).toBe(
      false,
    );
  });
});

describe('CurtainSettingsScreen', () => {
  beforeEach(async () => {
    await renderWithProviders(<CurtainSettingsScreen />, { services });
  });

  it('saves a side hem and keeps the other allowance', async () => {
    await typeText('side-hems', '0,25');
    await pressControl('curtain-settings-submit');

    expect(getStoredSettings().allowances).toEqual({
      sideHemM: '0.25',
      topBottomAllowanceM: '0.3',
    });
  });

  it('refuses a side hem typed in centimetres', async () => {
    await typeText('side-hems', '20');
    await pressControl('curtain-settings-submit');

    expect(screen.getByTestId('side-hems-error')).toHaveTextContent(
      /Use metres/,
    );
  });
});

describe('CurrencySettingsScreen', () => {
  async function submitPounds() {
    await renderWithProviders(<CurrencySettingsScreen />, { services });
    await fireEvent(screen.getByTestId('currency'), 'change', { value: 'GBP' });
    // `fireEvent` would await the handler, which is pending until the dialog closes.
    await userEvent.press(screen.getByTestId('currency-settings-submit'));
  }

  it('changes the currency of an account without prices at once', async () => {
    await submitPounds();

    expect(getStoredSettings().currency).toBe('GBP');
  });

  describe('in an account with a product', () => {
    beforeEach(async () => {
      await services.recordStore.createRecord('product', buildProductData());
      await submitPounds();
    });

    it('shows what happens to its price', async () => {
      expect(await screen.findByTestId('dialog')).toHaveTextContent(
        /Oatmeal linen at US\$48.00 becomes £48.00/,
      );
    });

    it.each([
      ['dialog-confirm', 'GBP'],
      ['dialog-cancel', 'USD'],
    ])('after %s has the currency %s', async (testID, expectedCurrency) => {
      await pressControl(testID);

      expect(getStoredSettings().currency).toBe(expectedCurrency);
    });
  });

  it('stores a tax percentage as an exact fraction', async () => {
    await renderWithProviders(<CurrencySettingsScreen />, { services });

    await typeText('tax-rate', '8.875');
    await pressControl('currency-settings-submit');

    expect(getStoredSettings().taxRate).toBe('0.08875');
  });
});

describe('ChargeSettingsScreen', () => {
  it('adds a charge from a preset', async () => {
    await renderWithProviders(<ChargeSettingsScreen />, { services });

    await pressControl('charges-add');
    await pressControl('charge-preset-pole');
    await typeText('charge-price', '45');
    await pressControl('charge-sheet-submit');

    expect(getStoredSettings().charges).toMatchObject([
      { name: 'Pole', price: '45', basis: 'perWidthMetre', appliesTo: 'poles' },
    ]);
  });
});

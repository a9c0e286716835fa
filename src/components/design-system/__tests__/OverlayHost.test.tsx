import { act, screen } from '@testing-library/react-native';
import { Sheet, SheetHost, Text, useDialog } from '..';
import { pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';

let dialogApi;

function OrdersScreen({ sheetTitles }) {
  dialogApi = useDialog();
  return (
    <SheetHost>
      <Text>Orders</Text>
      {sheetTitles.map(title => (
        <Sheet key={title} title={title} isVisible />
      ))}
    </SheetHost>
  );
}

function renderSheets(sheetTitles) {
  return renderWithProviders(<OrdersScreen sheetTitles={sheetTitles} />);
}

function openDialog() {
  return act(() => {
    dialogApi.confirmAction({ title: 'Discard?', confirmLabel: 'Yes' });
  });
}

// The library's own check also applies `aria-modal`, which TalkBack ignores.
function isHiddenFromTalkBack(element) {
  return (
    element !== null &&
    (element.props.importantForAccessibility === 'no-hide-descendants' ||
      isHiddenFromTalkBack(element.parent))
  );
}

function listTalkBackTexts() {
  return screen
    .getAllByText(/./, { includeHiddenElements: true })
    .filter(element => !isHiddenFromTalkBack(element))
    .map(element => element.props.children);
}

it('hides the screen behind a sheet', async () => {
  await renderSheets(['Item']);

  expect(listTalkBackTexts()).toEqual(['Item']);
});

it('hides a sheet behind a later sheet', async () => {
  await renderSheets(['Item', 'Products']);

  expect(listTalkBackTexts()).toEqual(['Products']);
});

it.each([
  ['the screen', []],
  ['a sheet', ['Item']],
])('hides %s behind a dialog', async (_description, sheetTitles) => {
  await renderSheets(sheetTitles);

  await openDialog();

  expect(listTalkBackTexts()).toEqual(['Discard?', 'Yes', 'Cancel']);
});

it('exposes the screen again after the dialog closes', async () => {
  await renderSheets([]);
  await openDialog();

  await pressControl('dialog-cancel');

  expect(listTalkBackTexts()).toContain('Orders');
});

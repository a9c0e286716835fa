import { calculateComparisonLayout } from '../comparisonLayout';

const PHONE = {
  contentWidth: 328,
  height: 740,
  isLandscape: false,
  hasLargeText: false,
};
const TABLET = {
  contentWidth: 1132,
  height: 820,
  isLandscape: true,
  hasLargeText: false,
};

it.each([
  [2, 'a phone', 1, PHONE],
  [4, 'a phone', 2, PHONE],
  [4, 'a phone with large text', 1, { ...PHONE, hasLargeText: true }],
  [4, 'a landscape tablet', 4, TABLET],
])(
  'arranges %i cards on %s in %i columns',
  (cardCount, _description, expectedColumnCount, windowLayout) => {
    const { cardWidth } = calculateComparisonLayout(
      { cardCount, arePhotosPortrait: false },
      windowLayout,
    );

    expect(Math.floor(windowLayout.contentWidth / cardWidth)).toBe(
      expectedColumnCount,
    );
  },
);

it('keeps the differences out of stacked cards', () => {
  expect(
    calculateComparisonLayout({ cardCount: 2, arePhotosPortrait: false }, PHONE)
      .hasDifferencesInCards,
  ).toBe(false);
});

it('shows two portrait photos uncropped and side by side on a phone', () => {
  expect(
    calculateComparisonLayout({ cardCount: 2, arePhotosPortrait: true }, PHONE),
  ).toMatchObject({ cardWidth: 160, pictureAspectRatio: 0.75 });
});

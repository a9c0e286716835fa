import { clamp } from '../../../domain/geometry';
import { spacing } from '../../../theme/theme';

export const CARD_GAP = spacing.sm;
export const CARD_PADDING = spacing.sm;

/** A narrower card has no room for its products, or for a button beside its name. */
const MIN_WIDE_CARD_WIDTH_PT = 240;
/** The status bar, the header and the home indicator. */
const WINDOW_CHROME_HEIGHT_PT = 150;
/** A wide card without its picture. */
const CARD_CHROME_HEIGHT_PT = 80;
const PHOTO_ASPECT_RATIO = 4 / 3;
const MAX_PICTURE_ASPECT_RATIO = 1.8;

export interface ComparisonLayout {
  cardWidth: number;
  pictureAspectRatio: number;
  /** Otherwise the differences follow the cards, where they push no picture off the screen. */
  hasDifferencesInCards: boolean;
  isButtonBesideName: boolean;
}

interface WindowLayout {
  contentWidth: number;
  height: number;
  isLandscape: boolean;
  hasLargeText: boolean;
}

interface ComparedPictures {
  cardCount: number;
  /** Every room photo is taller than it is wide. */
  arePhotosPortrait: boolean;
}

function countColumns(
  { cardCount, arePhotosPortrait }: ComparedPictures,
  { isLandscape, hasLargeText }: WindowLayout,
): number {
  if (isLandscape) {
    return hasLargeText ? Math.min(cardCount, 2) : cardCount;
  }
  return (cardCount > 2 || arePhotosPortrait) && !hasLargeText ? 2 : 1;
}

/** Arranges the cards so that all their pictures are on screen together. */
export function calculateComparisonLayout(
  pictures: ComparedPictures,
  windowLayout: WindowLayout,
): ComparisonLayout {
  const { contentWidth, height, hasLargeText } = windowLayout;
  const columnCount = countColumns(pictures, windowLayout);
  const rowCount = Math.ceil(pictures.cardCount / columnCount);
  const cardWidth = Math.floor(
    (contentWidth + CARD_GAP) / columnCount - CARD_GAP,
  );
  const pictureHeight =
    (height - WINDOW_CHROME_HEIGHT_PT) / rowCount - CARD_CHROME_HEIGHT_PT;
  const isWideCard = cardWidth >= MIN_WIDE_CARD_WIDTH_PT;
  return {
    cardWidth,
    pictureAspectRatio: clamp(
      (cardWidth - 2 * CARD_PADDING) / pictureHeight,
      pictures.arePhotosPortrait ? 1 / PHOTO_ASPECT_RATIO : PHOTO_ASPECT_RATIO,
      MAX_PICTURE_ASPECT_RATIO,
    ),
    hasDifferencesInCards: isWideCard && rowCount === 1,
    isButtonBesideName: isWideCard && rowCount > 1 && !hasLargeText,
  };
}

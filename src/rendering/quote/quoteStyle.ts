import type { TextStyle } from '../text/paragraph';

// Lengths are in page units. The page is narrow, so that its text is legible at a phone's width.
export const PAGE_WIDTH = 520;
/** The proportions of A4. */
export const PAGE_HEIGHT = 735;
export const PAGE_MARGIN = 30;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

/** Print colours, which are independent of the app's theme. */
export const QUOTE_COLORS = {
  paper: '#FFFFFF',
  text: '#1D1F23',
  secondaryText: '#6B655E',
  rule: '#E8DFD5',
  panel: '#F2EFEB',
  paid: '#22603F',
  due: '#96452B',
};

const body: TextStyle = {
  font: 'regular',
  fontSize: 14,
  lineHeight: 18,
  color: QUOTE_COLORS.text,
};
const secondary: TextStyle = { ...body, color: QUOTE_COLORS.secondaryText };

export const QUOTE_TEXT = {
  body,
  secondary,
  strong: { ...body, font: 'semiBold' },
  heading: { ...body, font: 'semiBold', fontSize: 13 },
  label: { ...secondary, fontSize: 13 },
  small: { ...secondary, fontSize: 12, lineHeight: 16 },
  number: { ...body, align: 'right', hasTabularFigures: true },
  total: { ...body, font: 'semiBold', fontSize: 19, lineHeight: 24 },
  spaceName: { ...body, font: 'title', fontSize: 19, lineHeight: 26 },
  businessName: { ...body, font: 'title', fontSize: 27, lineHeight: 34 },
} satisfies Record<string, TextStyle>;

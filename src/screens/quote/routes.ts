import { QuoteScreen } from './QuoteScreen';

export const quoteRoutes = {
  Quote: QuoteScreen,
};

import { SchemeDetailScreen } from './SchemeDetailScreen';
import { PresentationScreen } from './PresentationScreen';

export const schemeRoutes = {
  SchemeDetail: SchemeDetailScreen,
  Presentation: PresentationScreen,
};

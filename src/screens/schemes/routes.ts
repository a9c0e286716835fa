import { CompareSchemesScreen } from './compare/CompareSchemesScreen';
import { SchemeDetailScreen } from './detail/SchemeDetailScreen';
import { PresentationScreen } from './presentation/PresentationScreen';

export const schemeRoutes = {
  SchemeDetail: SchemeDetailScreen,
  CompareSchemes: CompareSchemesScreen,
  // The swipe-back gesture would take the drags of the before/after slider.
  Presentation: {
    screen: PresentationScreen,
    options: { gestureEnabled: false },
  },
};

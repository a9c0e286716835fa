import { EditorScreen } from './EditorScreen';

export const editorRoutes = {
  // The swipe-back gesture would take drags from handles near the left edge.
  Editor: { screen: EditorScreen, options: { gestureEnabled: false } },
};

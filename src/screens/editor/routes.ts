import { EditorScreen } from './EditorScreen';

export const editorRoutes = {
  Editor: EditorScreen,
};

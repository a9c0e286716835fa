import { LibraryItemScreen } from './LibraryItemScreen';

export const libraryRoutes = { LibraryItem: LibraryItemScreen };

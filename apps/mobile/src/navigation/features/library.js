import { LibraryItemScreen } from '../../screens/library/LibraryItemScreen';
import { LibraryScreen } from '../../screens/library/LibraryScreen';

export const libraryFeature = {
  screens: [
    { name: 'Library', component: LibraryScreen },
    { name: 'LibraryItem', component: LibraryItemScreen },
  ],
};

import { PartnerMapScreen } from '../../screens/partnerMap/PartnerMapScreen';
import { ReorderCategoriesScreen } from '../../screens/partnerMap/ReorderCategoriesScreen';

export const partnerMapFeature = {
  screens: [
    { name: 'PartnerMap', component: PartnerMapScreen },
    { name: 'ReorderCategories', component: ReorderCategoriesScreen, isModal: true },
  ],
};

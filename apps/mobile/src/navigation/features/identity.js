import { IdentityGuideScreen } from '../../screens/identity/IdentityGuideScreen';
import { IdentityHistoryScreen } from '../../screens/identity/IdentityHistoryScreen';
import { IdentityReviewScreen } from '../../screens/identity/IdentityReviewScreen';
import { IdentityScreen } from '../../screens/identity/IdentityScreen';
import { IkigaiEditorScreen } from '../../screens/identity/IkigaiEditorScreen';
import { PatternEditorScreen } from '../../screens/identity/PatternEditorScreen';
import { PatternListEditorScreen } from '../../screens/identity/PatternListEditorScreen';
import { RoleDetailScreen } from '../../screens/identity/RoleDetailScreen';
import { RoleEditorScreen } from '../../screens/identity/RoleEditorScreen';
import { RoleListEditorScreen } from '../../screens/identity/RoleListEditorScreen';
import { WhyEditorScreen } from '../../screens/identity/WhyEditorScreen';

export const identityFeature = {
  tab: { name: 'Identity', icon: 'compass', component: IdentityScreen },
  screens: [
    { name: 'IdentityGuide', component: IdentityGuideScreen },
    { name: 'IdentityHistory', component: IdentityHistoryScreen },
    { name: 'IdentityReview', component: IdentityReviewScreen },
    { name: 'RoleDetail', component: RoleDetailScreen },
    { name: 'RoleListEditor', component: RoleListEditorScreen, isModal: true },
    { name: 'RoleEditor', component: RoleEditorScreen, isModal: true },
    { name: 'WhyEditor', component: WhyEditorScreen, isModal: true },
    { name: 'IkigaiEditor', component: IkigaiEditorScreen, isModal: true },
    { name: 'PatternListEditor', component: PatternListEditorScreen, isModal: true },
    { name: 'PatternEditor', component: PatternEditorScreen, isModal: true },
  ],
};

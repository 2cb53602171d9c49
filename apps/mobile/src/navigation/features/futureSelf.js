import { FutureSelfScreen } from '../../screens/futureSelf/FutureSelfScreen';
import { ReportedRepliesScreen } from '../../screens/futureSelf/ReportedRepliesScreen';

export const futureSelfFeature = {
  screens: [
    { name: 'FutureSelf', component: FutureSelfScreen },
    { name: 'ReportedReplies', component: ReportedRepliesScreen },
  ],
};

import { CommunityRefresher } from '../../components/community/CommunityRefresher';
import { BlockedMembersScreen } from '../../screens/community/BlockedMembersScreen';
import { CommunityScreen } from '../../screens/community/CommunityScreen';
import { ComposePostScreen } from '../../screens/community/ComposePostScreen';
import { GuidelinesScreen } from '../../screens/community/GuidelinesScreen';
import { PostScreen } from '../../screens/community/PostScreen';
import { ReviewQueueScreen } from '../../screens/community/ReviewQueueScreen';

export const communityFeature = {
  tab: { name: 'Community', icon: 'people', component: CommunityScreen },
  screens: [
    { name: 'Post', component: PostScreen },
    { name: 'ComposePost', component: ComposePostScreen, isModal: true },
    { name: 'Guidelines', component: GuidelinesScreen },
    { name: 'BlockedMembers', component: BlockedMembersScreen },
    { name: 'ReviewQueue', component: ReviewQueueScreen },
  ],
  rootComponents: [CommunityRefresher],
};

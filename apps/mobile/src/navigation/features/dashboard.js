import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';
import { MilestonesScreen } from '../../screens/dashboard/MilestonesScreen';
import { WeeklyReviewScreen } from '../../screens/dashboard/WeeklyReviewScreen';

export const dashboardFeature = {
  tab: { name: 'Dashboard', icon: 'grid', component: DashboardScreen },
  screens: [
    { name: 'WeeklyReview', component: WeeklyReviewScreen },
    { name: 'Milestones', component: MilestonesScreen },
  ],
};

import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';

export const dashboardFeature = {
  tab: { name: 'Dashboard', icon: 'grid', component: DashboardScreen },
  screens: [],
};

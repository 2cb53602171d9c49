import { InsightsScreen } from '../../screens/insights/InsightsScreen';

export const insightsFeature = { screens: [{ name: 'Insights', component: InsightsScreen }] };

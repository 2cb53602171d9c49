import { TimerScheduler } from '../../components/deepWork/TimerScheduler';
import { DeepWorkScreen } from '../../screens/deepWork/DeepWorkScreen';
import { FocusAreaEditorScreen } from '../../screens/deepWork/FocusAreaEditorScreen';
import { FocusAreasScreen } from '../../screens/deepWork/FocusAreasScreen';
import { SessionEditorScreen } from '../../screens/deepWork/SessionEditorScreen';

export const deepWorkFeature = {
  screens: [
    { name: 'DeepWork', component: DeepWorkScreen },
    { name: 'SessionEditor', component: SessionEditorScreen, isModal: true },
    { name: 'FocusAreas', component: FocusAreasScreen },
    { name: 'FocusAreaEditor', component: FocusAreaEditorScreen, isModal: true },
  ],
  rootComponents: [TimerScheduler],
};

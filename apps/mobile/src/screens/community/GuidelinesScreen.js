import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GuidelineList } from '../../components/community/GuidelineList';

export function GuidelinesScreen() {
  return (
    <Screen header={<ScreenHeader title="Community guidelines" />}>
      <GuidelineList />
    </Screen>
  );
}

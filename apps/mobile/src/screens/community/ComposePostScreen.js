import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Sheet } from '../../components/common/Sheet';
import { GuidelineList } from '../../components/community/GuidelineList';
import { PostComposer } from '../../components/community/PostComposer';
import { useLocalValue } from '../../hooks/useLocalValue';

export function ComposePostScreen({ route }) {
  const [hasAcceptedGuidelines, setHasAcceptedGuidelines] = useLocalValue(
    'hasAcceptedGuidelines',
    false,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showGuidelines() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  if (!hasAcceptedGuidelines) {
    return (
      <Screen
        header={<ScreenHeader title="Before your first post" isModal />}
        footer={<Button label="I agree" onPress={() => setHasAcceptedGuidelines(true)} />}
      >
        <GuidelineList />
      </Screen>
    );
  }

  return (
    <>
      <PostComposer {...route.params} onShowGuidelines={showGuidelines} />
      <Sheet
        title="Community guidelines"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <GuidelineList />
      </Sheet>
    </>
  );
}

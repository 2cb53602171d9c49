import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { IdentitySections } from '../../components/identity/IdentitySections';
import { QuestionHeading } from '../../components/identity/QuestionHeading';

export function IdentityReviewScreen({ navigation }) {
  return (
    <Screen
      header={<ScreenHeader title="Review your identity" />}
      footer={<Button label="Finish review" onPress={navigation.goBack} />}
    >
      <QuestionHeading
        question="Is this still you?"
        hint="Change whatever has moved on. A copy is kept with each chapter you close, so you can look back."
      />
      <IdentitySections />
    </Screen>
  );
}

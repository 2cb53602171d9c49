import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { StepProgress } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

const STEP_COUNT = 4;

/** The frame of one onboarding step. `header` replaces the back button. */
export function OnboardingStep({ stepNumber, header, footer, children }) {
  return (
    <Screen
      header={
        <>
          {header ?? <ScreenHeader />}
          <StepProgress filledCount={stepNumber} stepCount={STEP_COUNT} />
        </>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});

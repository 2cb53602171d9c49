import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { OfflineBanner } from '../../common/OfflineBanner';
import { StepProgress } from '../../common/ProgressBar';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

const STEP_COUNT = 3;

/** The frame of one step of the close flow. Other props go to the Screen. */
export function ClosingStep({ chapter, stepNumber, overline, title, children, ...screenProps }) {
  const header = (
    <>
      <ScreenHeader title={`Close Chapter ${chapter.number}`} isModal={stepNumber === 1} />
      <StepProgress filledCount={stepNumber} stepCount={STEP_COUNT} />
    </>
  );

  return (
    <Screen header={header} contentStyle={styles.content} {...screenProps}>
      <OfflineBanner message="Closing needs a connection. What you write is kept on this phone." />
      <Column gap="xs">
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
        <Text role="heading" variant="title" numberOfLines={4}>
          {title}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});

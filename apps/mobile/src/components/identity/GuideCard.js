import { getIdentityProgress } from '@daystone/domain/identity';
import { useNavigation } from '@react-navigation/native';
import { lowerFirst } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useLocalValue } from '../../hooks/useLocalValue';
import { selectIdentity } from '../../store/identity';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { StepProgress } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { GUIDE_CONTENT } from './guideContent';

/** Starts or resumes the guided path, until it is complete or dismissed. */
export function GuideCard() {
  const navigation = useNavigation();
  const [isDismissed, setIsDismissed] = useLocalValue('isIdentityGuideDismissed', false);
  const identity = useAccountState(selectIdentity);
  const { completedCount, sectionCount, nextSection } = getIdentityProgress(identity);
  if (nextSection === null || isDismissed) return null;

  const isStarted = completedCount > 0;
  const progressText = `${completedCount} of ${sectionCount} steps done`;
  const nextTitle = lowerFirst(GUIDE_CONTENT[nextSection].title);

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="heading">
            {isStarted ? 'You’ve made a start' : 'Decide who you’re becoming'}
          </Text>
          <Text variant="small" color="textMuted">
            {isStarted
              ? progressText
              : 'Four short steps, about ten minutes. After that, every tick counts toward him.'}
          </Text>
        </Column>
        {isStarted && (
          <IconButton
            label="Hide the guided path"
            icon="close"
            color="textMuted"
            onPress={() => setIsDismissed(true)}
            style={styles.dismiss}
          />
        )}
      </Row>
      <StepProgress label={progressText} filledCount={completedCount} stepCount={sectionCount} />
      <Button
        label={isStarted ? `Continue with ${nextTitle}` : 'Start the guided path'}
        onPress={() => navigation.navigate('IdentityGuide')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  dismiss: { margin: -spacing.sm },
});

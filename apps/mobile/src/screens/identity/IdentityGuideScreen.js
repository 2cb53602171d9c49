import { getIdentityProgress, GUIDE_SECTIONS } from '@daystone/domain/identity';
import { lowerFirst } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { StepProgress } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { GUIDE_CONTENT } from '../../components/identity/guideContent';
import { GuideStep } from '../../components/identity/GuideStep';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';

function getStepStatus(section, { completedSections, nextSection }) {
  if (completedSections.includes(section)) return 'complete';
  return section === nextSection ? 'next' : 'pending';
}

function GuideHero({ progress: { completedCount, sectionCount, nextSection } }) {
  const progressText = `${completedCount} of ${sectionCount} steps done`;
  return (
    <Card variant="hero">
      <Text variant="overline" color="accent" aria-hidden>
        {progressText}
      </Text>
      <Text role="heading" variant="title" color="onHero">
        {nextSection ? 'Describe the man you’re becoming' : 'That’s him, in your own words'}
      </Text>
      <Text variant="small" color="onHeroMuted">
        {nextSection
          ? 'No other member can read this. It saves as you go, so leave whenever you like.'
          : 'Link a habit to each role, and every tick becomes evidence.'}
      </Text>
      <StepProgress
        label={progressText}
        filledCount={completedCount}
        stepCount={sectionCount}
        isOnHero
      />
    </Card>
  );
}

/** Progress is derived from the identity, so the path resumes on any phone. */
export function IdentityGuideScreen({ navigation }) {
  const identity = useAccountState(selectIdentity);
  const progress = getIdentityProgress(identity);
  const { completedCount, nextSection } = progress;

  function openStep(section) {
    const { screen, params } = GUIDE_CONTENT[section];
    navigation.navigate(screen, params);
  }

  const labelPrefix = completedCount === 0 ? 'Start with' : 'Next:';
  const footer = nextSection ? (
    <Button
      label={`${labelPrefix} ${lowerFirst(GUIDE_CONTENT[nextSection].title)}`}
      onPress={() => openStep(nextSection)}
    />
  ) : (
    <Button
      label="See your identity"
      onPress={() => navigation.popTo('Tabs', { screen: 'Identity' })}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Guided path" />} footer={footer}>
      <GuideHero progress={progress} />
      <Card style={styles.steps}>
        {GUIDE_SECTIONS.map((section) => (
          <GuideStep
            key={section}
            section={section}
            identity={identity}
            status={getStepStatus(section, progress)}
            isLast={section === GUIDE_SECTIONS.at(-1)}
            onPress={() => openStep(section)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 0 },
});

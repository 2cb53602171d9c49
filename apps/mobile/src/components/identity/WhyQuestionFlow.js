import { findResumeIndex, WHY_ANSWER_LIMIT } from '@daystone/domain/identity';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { fonts } from '../../styles/typography';
import { getTextError } from '../../utils/textErrors';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { StepProgress } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';
import { QuestionHeading } from './QuestionHeading';
import { SectionTextField } from './SectionTextField';
import { StepFooter } from './StepFooter';
import { TimelineRow } from './TimelineRow';
import { WHY_PROMPTS } from './whyContent';

const EMPTY_ANSWERS = WHY_PROMPTS.map(() => '');

function EarlierAnswers({ answers }) {
  return (
    <Card style={styles.answers}>
      {answers.map((answer, index) => (
        <TimelineRow
          key={index}
          marker={<Badge label={String(index + 1)} accessibilityLabel={`Answer ${index + 1}`} />}
          isLast={index === answers.length - 1}
        >
          <Text style={styles.answer}>{answer.trim()}</Text>
        </TimelineRow>
      ))}
    </Card>
  );
}

function FinalStep({ answers, onRestart }) {
  return (
    <>
      <QuestionHeading question="Now in one sentence" hint="Your last answer is usually closest." />
      <EarlierAnswers answers={answers} />
      <SectionTextField
        section="why"
        label="My why"
        isCompact
        autoFocus
        placeholder="So that…"
        action={<TextButton label="Start again" icon="refresh" isCompact onPress={onRestart} />}
      />
    </>
  );
}

/** Asks WHY_PROMPTS in turn, then for the why. `storedAnswers` is null until one is typed. */
export function WhyQuestionFlow({ header, storedAnswers, onChangeAnswers }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const answers = storedAnswers ?? EMPTY_ANSWERS;
  const [stepIndex, setStepIndex] = useState(findResumeIndex(answers));
  const [error, setError] = useState(null);
  const prompt = WHY_PROMPTS[stepIndex];

  function openStep(index) {
    setError(null);
    setStepIndex(index);
  }

  function changeAnswer(text) {
    setError(null);
    onChangeAnswers(answers.map((answer, index) => (index === stepIndex ? text : answer)));
  }

  function submitAnswer() {
    const textError = getTextError(answers[stepIndex], WHY_ANSWER_LIMIT, 'A few words will do.');
    if (textError) setError(textError);
    else openStep(stepIndex + 1);
  }

  async function restartQuestions() {
    const isConfirmed = await dialogs.confirm({
      title: 'Start the questions again?',
      message: 'Your answers will be cleared. Your why stays as it is.',
      confirmLabel: 'Start again',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onChangeAnswers(null);
    openStep(0);
  }

  return (
    <Screen
      header={header}
      footer={
        <StepFooter
          nextLabel={prompt ? 'Next' : 'Done'}
          onNext={prompt ? submitAnswer : navigation.goBack}
          onPrevious={stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined}
        />
      }
    >
      <StepProgress filledCount={stepIndex + 1} stepCount={WHY_PROMPTS.length + 1} />
      {prompt ? (
        <>
          {stepIndex > 0 && <EarlierAnswers answers={answers.slice(0, stepIndex)} />}
          <QuestionHeading question={prompt.question} hint={prompt.hint} />
          <TextField
            key={stepIndex}
            label={prompt.question}
            isLabelHidden
            isProse
            autoFocus
            placeholder={prompt.placeholder}
            value={answers[stepIndex]}
            limit={WHY_ANSWER_LIMIT}
            error={error}
            onChangeText={changeAnswer}
          />
        </>
      ) : (
        <FinalStep answers={answers} onRestart={restartQuestions} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: { gap: 0 },
  answer: { fontFamily: fonts.serif },
});

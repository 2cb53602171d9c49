import { isBlank } from '@daystone/domain/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Text } from '../../components/common/Text';
import { QuestionHeading } from '../../components/identity/QuestionHeading';
import { SectionTextField } from '../../components/identity/SectionTextField';
import { WHY_EXAMPLES } from '../../components/identity/whyContent';
import { WhyQuestionFlow } from '../../components/identity/WhyQuestionFlow';
import { useAccountState } from '../../hooks/useAccount';
import { useLocalValue } from '../../hooks/useLocalValue';
import { selectIdentity } from '../../store/identity';
import { fonts } from '../../styles/typography';

const MODE_OPTIONS = [
  { value: 'direct', label: 'Write it' },
  { value: 'guided', label: 'Help me find it' },
];

export function WhyEditorScreen({ navigation, route }) {
  const { why } = useAccountState(selectIdentity);
  const [answers, setAnswers] = useLocalValue('whyAnswers');
  const hasUnfinishedQuestions = answers !== null && isBlank(why);
  const [mode, setMode] = useState(
    route.params?.mode ?? (hasUnfinishedQuestions ? 'guided' : 'direct'),
  );

  const header = (
    <>
      <ScreenHeader title="My why" isModal />
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
    </>
  );

  if (mode === 'guided') {
    return <WhyQuestionFlow header={header} storedAnswers={answers} onChangeAnswers={setAnswers} />;
  }

  return (
    <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <QuestionHeading
        question="What is all of this for?"
        hint="Write the reason that still holds on a hard day. You’ll see it on your Dashboard."
      />
      <SectionTextField section="why" label="My why" placeholder="So that…" />
      <Card>
        <Text variant="overline" color="accentText">
          It might sound like
        </Text>
        {WHY_EXAMPLES.map((example) => (
          <Text key={example} color="textMuted" style={styles.example}>
            “{example}”
          </Text>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  example: { fontFamily: fonts.serif },
});

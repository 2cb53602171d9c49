import { getIkigaiSection, IKIGAI_FIELDS, listEmptyIkigaiFields } from '@daystone/domain/identity';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/common/Card';
import { StepProgress } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TextButton } from '../../components/common/TextButton';
import { IkigaiAnswers } from '../../components/identity/IkigaiAnswers';
import { IKIGAI_CONTENT } from '../../components/identity/ikigaiContent';
import { IkigaiDiagram } from '../../components/identity/IkigaiDiagram';
import { QuestionHeading } from '../../components/identity/QuestionHeading';
import { SectionTextField } from '../../components/identity/SectionTextField';
import { StepFooter } from '../../components/identity/StepFooter';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';
import { spacing } from '../../styles/layout';

const DIAGRAM_HEIGHT_RATIO = 0.275;
const MIN_DIAGRAM_SIZE = 196;
const MAX_DIAGRAM_SIZE = 252;

function IkigaiQuestion({ field }) {
  const { title, example, prompts } = IKIGAI_CONTENT[field];
  const [promptIndex, setPromptIndex] = useState(0);
  return (
    <>
      <QuestionHeading {...prompts[promptIndex]} />
      <SectionTextField
        section={getIkigaiSection(field)}
        label={title}
        isCompact={field === 'centre'}
        placeholder={`For example: ${example}`}
        action={
          <TextButton
            label="Ask me another way"
            icon="bulb-outline"
            isCompact
            onPress={() => setPromptIndex((promptIndex + 1) % prompts.length)}
          />
        }
      />
    </>
  );
}

/** Opens on `route.params.field`, or else on the first field that is empty. */
export function IkigaiEditorScreen({ navigation, route }) {
  const { ikigai } = useAccountState(selectIdentity);
  const { height } = useWindowDimensions();
  const [field, setField] = useState(
    route.params?.field ?? listEmptyIkigaiFields(ikigai)[0] ?? IKIGAI_FIELDS[0],
  );
  const stepIndex = IKIGAI_FIELDS.indexOf(field);
  const previousField = IKIGAI_FIELDS[stepIndex - 1];
  const nextField = IKIGAI_FIELDS[stepIndex + 1];
  const openNextStep = () => setField(nextField);

  const header = (
    <>
      <ScreenHeader
        title="Ikigai"
        isModal
        action={nextField && <TextButton label="Skip" onPress={openNextStep} />}
      />
      <StepProgress filledCount={stepIndex + 1} stepCount={IKIGAI_FIELDS.length} />
    </>
  );
  const footer = (
    <StepFooter
      nextLabel={nextField ? IKIGAI_CONTENT[nextField].nextLabel : 'Done'}
      onNext={nextField ? openNextStep : navigation.goBack}
      onPrevious={previousField && (() => setField(previousField))}
    />
  );

  // The key saves the previous step's text and resets the scroll position.
  return (
    <Screen key={field} header={header} footer={footer}>
      {field !== 'centre' && (
        <IkigaiDiagram
          ikigai={ikigai}
          size={clamp(height * DIAGRAM_HEIGHT_RATIO, MIN_DIAGRAM_SIZE, MAX_DIAGRAM_SIZE)}
          selectedField={field}
          onSelect={setField}
        />
      )}
      <IkigaiQuestion field={field} />
      {field === 'centre' && (
        <Card style={styles.answers}>
          <IkigaiAnswers ikigai={ikigai} onSelect={setField} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: { paddingVertical: spacing.sm },
});

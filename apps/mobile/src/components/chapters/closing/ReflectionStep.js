import { TEXT_LIMITS } from '@daystone/domain/limits';
import { validateText } from '@daystone/domain/text';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { SectionHeader } from '../../common/SectionHeader';
import { TextField } from '../../common/TextField';
import { ChapterStats } from '../ChapterStats';
import { ClosingStep } from './ClosingStep';
import { RatingField } from './RatingField';

export function ReflectionStep({ chapter, draft, onChange, onContinue }) {
  const scrollRef = useRef(null);
  const [isValidated, setIsValidated] = useState(false);
  const ratingError = draft.rating === null ? 'Choose a rating to continue.' : null;

  function handleContinue() {
    Keyboard.dismiss();
    setIsValidated(true);
    if (ratingError) scrollRef.current.scrollTo({ y: 0 });
    else if (validateText(draft.reflection, TEXT_LIMITS.reflection))
      scrollRef.current.scrollToEnd();
    else onContinue();
  }

  return (
    <ClosingStep
      chapter={chapter}
      stepNumber={2}
      overline="You set out to"
      title={chapter.intention}
      scrollRef={scrollRef}
      footer={<Button label="Set the next intention" onPress={handleContinue} />}
    >
      <Card>
        <ChapterStats chapter={chapter} habitMetric="xp" />
      </Card>
      <SectionHeader title="How did it go?" />
      <RatingField
        rating={draft.rating}
        error={isValidated ? ratingError : null}
        onChange={(rating) => onChange({ rating })}
      />
      <SectionHeader title="What will you carry forward?" />
      <TextField
        label="Reflection"
        isLabelHidden
        isProse
        placeholder="What worked, what didn’t, what you learned…"
        value={draft.reflection}
        limit={TEXT_LIMITS.reflection}
        onChangeText={(reflection) => onChange({ reflection })}
      />
    </ClosingStep>
  );
}

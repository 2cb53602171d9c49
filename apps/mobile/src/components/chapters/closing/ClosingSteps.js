import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { NextIntentionStep } from './NextIntentionStep';
import { ReflectionStep } from './ReflectionStep';
import { ReviewStep } from './ReviewStep';

const STEPS = [ReviewStep, ReflectionStep, NextIntentionStep];
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Shows one step at a time. The back button and gesture lead to the previous step. */
export function ClosingSteps(stepProps) {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  usePreventRemove(stepIndex > 0, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) setStepIndex(stepIndex - 1);
    else navigation.dispatch(data.action);
  });

  return <Step {...stepProps} onContinue={() => setStepIndex(stepIndex + 1)} />;
}

import { PRESET_MINUTES } from '@daystone/domain/deepWork';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { MINUTES_ERROR, MinutesField, parseMinutes } from './MinutesField';

function CustomTargetForm({ initialMinutes, onSubmit }) {
  const [text, setText] = useState(String(initialMinutes));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const minutes = parseMinutes(text);

  function submitTarget() {
    setIsSubmitted(true);
    if (minutes) onSubmit(minutes);
  }

  return (
    <>
      <MinutesField
        label="Length"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTarget}
        error={isSubmitted && !minutes ? MINUTES_ERROR : null}
        hint="The timer counts on past your target, and stops by itself at four hours."
        autoFocus
      />
      <Button label="Set target" onPress={submitTarget} />
    </>
  );
}

export function TargetPicker({ targetMinutes, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCustom = !PRESET_MINUTES.includes(targetMinutes);

  function setCustomTarget(minutes) {
    onChange(minutes);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ChipGroup style={styles.group}>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            accessibilityLabel={`${minutes} minutes`}
            isSelected={minutes === targetMinutes}
            onPress={() => onChange(minutes)}
          />
        ))}
        <Chip label="Custom" isSelected={isCustom} onPress={() => setIsSheetVisible(true)} />
      </ChipGroup>
      <Sheet
        title="Custom target"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <CustomTargetForm initialMinutes={targetMinutes} onSubmit={setCustomTarget} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  group: { justifyContent: 'center', columnGap: 6 },
});

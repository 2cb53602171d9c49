import { StyleSheet } from 'react-native';
import { useHabitChecks } from '../../hooks/useHabitChecks';
import { useSetHabitCheck } from '../../hooks/useSetHabitCheck';
import { sizes } from '../../styles/layout';
import { Touchable } from '../common/Touchable';
import { CheckMark } from './CheckMark';

/** Checks or unchecks `habit` on `date`. `isOnAccent` suits it to the amber gradient. */
export function HabitCheckbox({ habit, date, label = habit.name, isOnAccent = false, style }) {
  const isChecked = useHabitChecks(habit.id).has(date);
  const setHabitCheck = useSetHabitCheck();

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => setHabitCheck({ habit, date, isChecked: !isChecked })}
      style={[styles.target, style]}
    >
      <CheckMark isChecked={isChecked} isOnAccent={isOnAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

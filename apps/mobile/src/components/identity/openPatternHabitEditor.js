/** Opens the habit editor filled in from the building `pattern`. Saving links the two. */
export function openPatternHabitEditor(navigation, pattern) {
  navigation.navigate('HabitEditor', {
    initialValues: { name: pattern.text },
    patternId: pattern.id,
  });
}

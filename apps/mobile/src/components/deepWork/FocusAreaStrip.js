import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelectableFocusAreas } from '../../hooks/useFocusArea';
import { spacing } from '../../styles/layout';
import { Chip } from '../common/Chip';

/** A single scrolling line of focus areas, which opens with the selected one in view. */
export function FocusAreaStrip({ selectedId, onSelect }) {
  const scrollRef = useRef(null);
  const focusAreas = useSelectableFocusAreas(selectedId);

  function scrollToSelected(id, { x }) {
    if (id === selectedId)
      scrollRef.current?.scrollTo({ x: Math.max(x - spacing.base, 0), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {focusAreas.map(({ id, name, color }) => (
        <View key={id} onLayout={({ nativeEvent }) => scrollToSelected(id, nativeEvent.layout)}>
          <Chip
            label={name}
            dotColor={color}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.base },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
  },
});

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { sizes, spacing } from '../../styles/layout';
import { Card } from './Card';
import { Icon } from './Icon';
import { useContentInset } from './Screen';
import { Column } from './Stack';

const MOVE_ACTIONS = [
  { name: 'increment', label: 'Move up' },
  { name: 'decrement', label: 'Move down' },
];

function moveItem(items, item, offset) {
  const targetIndex = Math.max(items.indexOf(item) + offset, 0);
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)];
}

/**
 * Cards that are reordered by dragging a handle, or by its screen reader actions. Place it in a
 * non-scrollable Screen. Items have an `id`; `onReorder` receives all of them in their new order.
 */
export function SortableList({ items, getLabel, renderItem, onReorder, header, footer }) {
  const scrollRef = useAnimatedRef();
  const paddingBottom = useContentInset();

  function renderCard({ item }) {
    const handleMoveAction = ({ nativeEvent }) =>
      onReorder(moveItem(items, item, nativeEvent.actionName === 'increment' ? -1 : 1));
    return (
      <Card style={styles.card}>
        <Column isFlexible>{renderItem(item)}</Column>
        <Sortable.Handle>
          <View
            accessible
            role="slider"
            aria-label={`Reorder ${getLabel(item)}`}
            aria-valuetext={`${items.indexOf(item) + 1} of ${items.length}`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={handleMoveAction}
            style={styles.handle}
          >
            <Icon name="reorder-three-outline" color="textMuted" size={26} />
          </View>
        </Sortable.Handle>
      </Card>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {header}
      <Sortable.Grid
        data={items}
        renderItem={renderCard}
        onDragEnd={({ data }) => onReorder(data)}
        scrollableRef={scrollRef}
        rowGap={spacing.sm}
        customHandle
        dragActivationDelay={0}
        // By default, moving five points before the next frame cancels the drag.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
      />
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base, paddingTop: spacing.xs, gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: spacing.xs,
    gap: 0,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

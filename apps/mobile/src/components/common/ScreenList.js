import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { ListCell } from './ListCell';
import { PullToRefresh } from './PullToRefresh';
import { useContentInset } from './Screen';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list with the spacing of a screen. Place it in a non-scrollable Screen. */
export function ScreenList({ onRefresh, ...listProps }) {
  const paddingBottom = useContentInset();
  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: spacing.base,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.header}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // The default keeps the scroll position, which hides an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

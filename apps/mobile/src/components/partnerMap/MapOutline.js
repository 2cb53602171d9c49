import { isCategory, listVisibleNodes } from '@daystone/domain/partnerMap';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ScreenList } from '../common/ScreenList';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeNode, formatItemCount } from './mapText';
import { NodeMarker } from './NodeMarker';

/** Deeper levels are not indented further, so that their names keep enough width. */
const MAX_INDENT_DEPTH = 5;

function OutlineRow({ node, isLastInBranch, onSelect, onToggle }) {
  const styles = useStyles();
  const { name, depth, children } = node;
  const isCollapsed = node.data.collapsed;
  const paddingLeft = spacing.base + Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg;

  return (
    <View style={[styles.row, depth === 0 && styles.first, isLastInBranch && styles.last]}>
      <Touchable
        label={describeNode(node)}
        onPress={() => onSelect(node)}
        style={[styles.item, { paddingLeft }]}
      >
        <NodeMarker node={node} />
        <Column isFlexible style={children.length > 0 && styles.besideToggle}>
          <Text variant={isCategory(node) ? 'bodyStrong' : 'body'}>{name}</Text>
          {isCategory(node) && (
            <Text variant="caption" color="textMuted">
              {formatItemCount(node)}
            </Text>
          )}
        </Column>
        <Icon name="ellipsis-horizontal" color="textMuted" size={18} />
      </Touchable>
      {children.length > 0 && (
        <IconButton
          label={`${isCollapsed ? 'Expand' : 'Collapse'} ${name}`}
          icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
          color="accentText"
          onPress={() => onToggle(node)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

/** The map as a list in `sortOrder`. Each top-level branch is drawn as one card. */
export function MapOutline({ roots, onSelect, onToggle }) {
  const nodes = listVisibleNodes(roots);
  return (
    <ScreenList
      data={nodes}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <OutlineRow
          node={item}
          isLastInBranch={!nodes[index + 1]?.parent}
          onSelect={onSelect}
          onToggle={onToggle}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  toggle: { position: 'absolute', right: sizes.touchTarget },
  besideToggle: { marginRight: sizes.touchTarget },
  item: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));

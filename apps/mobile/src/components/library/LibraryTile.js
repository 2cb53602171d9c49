import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { LibraryCover } from './LibraryCover';
import { formatAuthors, formatItemCaption } from './libraryDisplay';

/** A cell of the two-column grid; `index` selects the side that has the gutter. */
export function LibraryTile({ item, index }) {
  const navigation = useNavigation();
  const caption = formatItemCaption(item);
  const label = `${item.title}, by ${formatAuthors(item)}, ${caption}`;

  return (
    <Touchable
      label={item.isLocked ? `${label}, locked` : label}
      onPress={() => navigation.navigate('LibraryItem', { itemId: item.id })}
      style={[styles.tile, index % 2 === 0 ? styles.leftTile : styles.rightTile]}
    >
      <LibraryCover item={item} />
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Touchable>
  );
}

export function LibraryGridSkeleton() {
  const tile = (
    <Column gap="sm" isFlexible>
      <Skeleton height={220} />
      <Skeleton width="50%" />
    </Column>
  );
  const row = (
    <Row gap="base">
      {tile}
      {tile}
    </Row>
  );
  return (
    <SkeletonGroup>
      {row}
      {row}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, marginBottom: spacing.base },
  leftTile: { marginRight: spacing.sm },
  rightTile: { marginLeft: spacing.sm },
});

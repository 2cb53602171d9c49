import { useState } from 'react';
import { formatCount } from '../../utils/formatNumbers';
import { ActionSheet } from '../common/ActionSheet';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

/** Heads one side of the comparison with `chapter`, and offers the other `chapters` in its place. */
export function ChapterSelector({ chapter, chapters, dayCount, isTrailing = false, onSelect }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const textAlign = isTrailing ? 'right' : 'left';
  const actions = chapters.map(({ id, number, intention }) => ({
    title: `Chapter ${number}`,
    subtitle: intention,
    trailing: id === chapter.id ? <Icon name="checkmark" color="accentText" /> : null,
    'aria-selected': id === chapter.id,
    onPress: () => onSelect(id),
  }));

  return (
    <Column isFlexible align={isTrailing ? 'flex-end' : 'flex-start'}>
      <Chip
        label={`Chapter ${chapter.number}`}
        accessibilityLabel={`Chapter ${chapter.number}, choose another`}
        icon="chevron-down"
        variant="muted"
        onPress={() => setIsSheetVisible(true)}
      />
      <Text variant="caption" color="textMuted" align={textAlign}>
        {formatCount(dayCount, 'day')}
        {chapter.status === 'active' && ' so far'}
      </Text>
      <Text variant="smallMedium" align={textAlign} numberOfLines={2}>
        {chapter.intention}
      </Text>
      <ActionSheet
        title="Choose a chapter"
        actions={actions.reverse()}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

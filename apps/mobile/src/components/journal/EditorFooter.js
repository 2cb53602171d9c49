import { countWords } from '@daystone/domain/journal';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { countCodePoints, isBlank } from '@daystone/domain/text';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sizes, spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatCount, formatNumber } from '../../utils/formatNumbers';
import { getTextError } from '../../utils/textErrors';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';

const LIMIT = TEXT_LIMITS.journalBody;
const COUNTER_THRESHOLD = 0.9;

const STATUSES = {
  saving: { icon: 'ellipsis-horizontal-circle', color: 'textMuted', label: 'Saving…' },
  saved: { icon: 'checkmark-circle', color: 'success', label: 'Saved' },
  savedOffline: { icon: 'checkmark-circle', color: 'success', label: 'Saved on this phone' },
  draft: { icon: 'document-text', color: 'accentText', label: 'Draft kept' },
  failed: { icon: 'alert-circle', color: 'error', label: 'Not saved' },
};

function Caption(textProps) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      isTabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.caption}
      {...textProps}
    />
  );
}

function SaveStatus({ saveStatus }) {
  const isOnline = useIsOnline();
  const { icon, color, label } =
    saveStatus === 'saved' && !isOnline ? STATUSES.savedOffline : STATUSES[saveStatus];
  return (
    <>
      <Icon name={icon} color={color} size={16} />
      <Caption>{label}</Caption>
    </>
  );
}

/** Counts words, or characters once the limit is near. */
function Counter({ body }) {
  const length = countCodePoints(body);
  if (length < LIMIT.max * COUNTER_THRESHOLD) {
    return <Caption>{formatCount(countWords(body), 'word')}</Caption>;
  }
  return (
    <Caption color={length > LIMIT.max ? 'error' : 'accentText'}>
      {formatNumber(length)}/{formatNumber(LIMIT.max)}
    </Caption>
  );
}

export function EditorFooter({ body, saveStatus, onRetry, onDelete }) {
  const lengthError = getTextError(body, LIMIT);
  const hasText = !isBlank(body);
  const canRetry = saveStatus === 'failed' || (saveStatus === 'draft' && !lengthError);

  return (
    <>
      <FieldError
        message={lengthError && `${lengthError} It stays a draft on this phone until it’s shorter.`}
      />
      <Row style={styles.bar}>
        <Row gap="xs" isFlexible>
          {(hasText || canRetry) && <SaveStatus saveStatus={saveStatus} />}
          {canRetry && <TextButton isCompact label="Retry" onPress={onRetry} />}
        </Row>
        <Counter body={body} />
        {hasText && (
          <IconButton
            label="Delete entry"
            icon="trash-outline"
            color="textMuted"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
  caption: { flexShrink: 1 },
  deleteButton: { marginRight: -spacing.md },
});

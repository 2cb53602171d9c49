import { spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const BADGES = {
  added: { label: 'New', icon: 'add' },
  changed: { label: 'Changed', icon: 'swap-horizontal' },
  removed: { label: 'Removed', icon: 'remove', isMuted: true },
};

function ChangeBadge({ status }) {
  if (status !== 'unchanged') return <Badge {...BADGES[status]} />;
  return (
    <Text variant="caption" color="textMuted">
      Same
    </Text>
  );
}

function Version({ label, text, isCurrent = false }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Column style={[styles.version, isCurrent && styles.currentVersion]}>
      <Text variant="caption" color={isCurrent ? 'accentText' : 'textMuted'}>
        {label}
      </Text>
      <Text color={isCurrent ? 'text' : 'textMuted'} style={styles.versionText}>
        {text}
      </Text>
    </Column>
  );
}

/** Shows the past and current versions of the why or an Ikigai field. */
export function TextComparison({ title, comparison: { status, pastText, currentText } }) {
  const styles = useStyles();
  return (
    <Column gap="sm" accessible style={styles.row}>
      <Row>
        <Text variant="bodyMedium" style={styles.title}>
          {title}
        </Text>
        <ChangeBadge status={status} />
      </Row>
      {status === 'unchanged' ? (
        <Text color="textMuted" style={styles.versionText}>
          {currentText}
        </Text>
      ) : (
        <>
          <Version label="Then" text={pastText} />
          <Version label="Now" text={currentText} isCurrent />
        </>
      )}
    </Column>
  );
}

function ItemComparison({ comparison: { status, pastText, currentText } }) {
  const styles = useStyles();
  const isRemoved = status === 'removed';
  return (
    <Row accessible style={styles.row}>
      <Column isFlexible>
        <Text
          variant="bodyMedium"
          color={isRemoved ? 'textMuted' : 'text'}
          style={isRemoved && styles.removed}
        >
          {currentText || pastText}
        </Text>
        {status === 'changed' && (
          <Text variant="caption" color="textMuted">
            Was “{pastText}”
          </Text>
        )}
      </Column>
      <ChangeBadge status={status} />
    </Row>
  );
}

function renderItemComparison(comparison, index) {
  return <ItemComparison key={index} comparison={comparison} />;
}

/** Lists one section of compareIdentities. By default its rows are those of a list section. */
export function ComparisonSection({ title, comparisons, renderRow = renderItemComparison }) {
  if (comparisons.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{comparisons.map(renderRow)}</ListCard>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.md },
  title: { flex: 1 },
  version: { gap: 2, paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.border },
  currentVersion: { borderLeftColor: colors.accent },
  versionText: { fontFamily: fonts.serif },
  removed: { textDecorationLine: 'line-through' },
}));

import { uniq } from 'es-toolkit';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { formatCount } from '../../utils/formatNumbers';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ContentHeader } from '../community/ContentHeader';
import { PostPhoto } from '../community/Photo';
import { ReviewCaseActions } from './ReviewCaseActions';

function formatReason(reason, reasons) {
  const count = reasons.filter((other) => other === reason).length;
  return count > 1 ? `${reason} (${count})` : reason;
}

export function ReviewCaseCard({ reviewCase }) {
  const styles = useStyles();
  const { id, contentType, body, parentBody, image, reasons, isHidden, isAuthorSuspended } =
    reviewCase;
  const isVisible = !isHidden && !isAuthorSuspended;
  const badge = isVisible ? (
    <Badge label="Visible" icon="eye-outline" isMuted />
  ) : (
    <Badge label="Hidden" icon="eye-off-outline" />
  );

  return (
    <Card role="article" style={styles.card}>
      <ContentHeader content={reviewCase} trailing={badge} />
      {parentBody && (
        <Text variant="small" color="textMuted" numberOfLines={2} style={styles.parent}>
          In reply to: {parentBody}
        </Text>
      )}
      <Text selectable>{body}</Text>
      {image && <PostPhoto image={image} isCropped={false} />}
      <Column gap="xs" style={styles.reports}>
        <Row isWrapping justify="space-between">
          <Row gap="xs">
            <Icon name="flag" color="accentText" size={13} />
            <Text variant="overline" color="accentText">
              {contentType} · {formatCount(reasons.length, 'report')}
            </Text>
          </Row>
          {isAuthorSuspended && (
            <Text variant="captionStrong" color="error">
              Author suspended
            </Text>
          )}
        </Row>
        {uniq(reasons).map((reason) => (
          <Text key={reason} variant="small">
            {formatReason(reason, reasons)}
          </Text>
        ))}
      </Column>
      <ReviewCaseActions key={id} reviewCase={reviewCase} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  parent: { borderLeftWidth: 3, borderLeftColor: colors.border, paddingLeft: spacing.md },
  reports: {
    ...roundCorners(radii.control),
    padding: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
}));

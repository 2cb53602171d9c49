import { radii, roundCorners, spacing } from '../../styles/layout';
import { ColorSchemeContext, createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatDate } from '../../utils/formatDates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { LandscapeHero } from './LandscapeHero';
import {
  formatAvailability,
  formatStart,
  formatStartTime,
  getPocketLabel,
  isAttending,
  joinDetails,
} from './meetupDisplay';

function getBadgeProps(meetup) {
  if (isAttending(meetup)) return { label: 'Going', icon: 'checkmark-circle' };
  return {
    label: formatAvailability(meetup),
    icon: meetup.status === 'cancelled' ? 'close-circle' : undefined,
    isMuted: meetup.status !== 'open',
  };
}

function buildCardLabel(meetup, note) {
  const parts = [
    meetup.title,
    formatStart(meetup),
    meetup.venueName,
    note,
    getBadgeProps(meetup).label,
  ];
  return parts.filter(Boolean).join(', ');
}

function DateTile({ date, isMuted }) {
  const styles = useStyles();
  const textProps = {
    color: isMuted ? 'textMuted' : 'accentText',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  };
  return (
    <Column align="center" style={[styles.dateTile, isMuted && styles.mutedTile]}>
      <Text variant="caption" {...textProps}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
      <Text variant="overline" {...textProps}>
        {formatDate(date, 'monthShort')}
      </Text>
    </Column>
  );
}

function CardFooter({ meetup, note, color }) {
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.footer}>
      <Badge {...getBadgeProps(meetup)} />
      <Text variant="caption" color={color}>
        {note}
      </Text>
    </Row>
  );
}

/** `note` is a short fact beside the badge, such as the distance. */
export function MeetupCard({ meetup, note, onPress }) {
  const styles = useStyles();
  const isCancelled = meetup.status === 'cancelled';
  return (
    <Touchable label={buildCardLabel(meetup, note)} onPress={onPress}>
      <Card style={styles.card}>
        <DateTile date={meetup.localDate} isMuted={isCancelled} />
        <Column isFlexible>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {getPocketLabel(meetup)}
          </Text>
          <Text variant="bodyStrong" style={isCancelled && styles.cancelledTitle}>
            {meetup.title}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {joinDetails(formatStartTime(meetup), meetup.venueName)}
          </Text>
          <CardFooter meetup={meetup} note={note} color="textMuted" />
        </Column>
      </Card>
    </Touchable>
  );
}

/** The larger form of MeetupCard, for the first meetup of a list. */
export function FeaturedMeetupCard({ meetup, note, onPress }) {
  return (
    <Touchable label={buildCardLabel(meetup, note)} onPress={onPress}>
      <LandscapeHero
        seed={meetup.id}
        overline={getPocketLabel(meetup)}
        title={meetup.title}
        isCompact
      >
        <Text variant="small" color="onHeroMuted" numberOfLines={2}>
          {joinDetails(formatStart(meetup), meetup.venueName)}
        </Text>
        {/* The dark theme's badge has the colour of the hero. */}
        <ColorSchemeContext value="light">
          <CardFooter meetup={meetup} note={note} color="onHeroMuted" />
        </ColorSchemeContext>
      </LandscapeHero>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  dateTile: {
    ...roundCorners(radii.control),
    minWidth: 64,
    padding: spacing.sm,
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  mutedTile: { backgroundColor: colors.surfaceMuted },
  cancelledTitle: { textDecorationLine: 'line-through' },
  footer: { marginTop: spacing.sm },
}));

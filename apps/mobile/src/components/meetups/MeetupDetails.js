import { compact } from 'es-toolkit';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useOrigin } from '../../hooks/useOrigin';
import { useToday } from '../../hooks/useToday';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { formatDate } from '../../utils/formatDates';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { AttendanceCard } from './AttendanceCard';
import { LandscapeHero } from './LandscapeHero';
import {
  formatDaysUntilStart,
  formatStartTime,
  formatVenueDistance,
  getPocketLabel,
  joinDetails,
} from './meetupDisplay';

function CancellationNotice() {
  const styles = useStyles();
  return (
    <Row role="alert" accessible style={styles.notice}>
      <Icon name="close-circle" color="error" size={22} />
      <Text variant="bodyStrong" color="error" style={styles.noticeText}>
        This meet-up is cancelled
      </Text>
    </Row>
  );
}

function DirectionsButton({ meetup }) {
  const openDirections = useOpenDirections();
  const buttonProps = { label: 'Directions', onPress: () => openDirections(meetup) };
  return useIsLargeText() ? (
    <IconButton icon="navigate" color="accentText" {...buttonProps} />
  ) : (
    <TextButton isCompact {...buttonProps} />
  );
}

export function MeetupDetails({ meetup }) {
  const today = useToday();
  const { origin } = useOrigin();
  const isCancelled = meetup.status === 'cancelled';
  const isThisYear = meetup.localDate.startsWith(today.slice(0, 4));

  return (
    <>
      {isCancelled && <CancellationNotice />}
      <LandscapeHero seed={meetup.id} overline={getPocketLabel(meetup)} title={meetup.title} />
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={formatDate(meetup.localDate, isThisYear ? 'full' : 'fullWithYear')}
          subtitle={joinDetails(
            formatStartTime(meetup),
            !isCancelled && formatDaysUntilStart(meetup, today),
          )}
        />
        <ListRow
          icon="location-outline"
          title={meetup.venueName}
          subtitle={compact([meetup.venueAddress, formatVenueDistance(meetup, origin)]).join('\n')}
          trailing={!isCancelled && <DirectionsButton meetup={meetup} />}
        />
      </ListCard>
      <AttendanceCard meetup={meetup} />
      {meetup.description !== '' && (
        <Card>
          <Text role="heading" variant="overline" color="accentText">
            The plan
          </Text>
          <Text selectable>{meetup.description}</Text>
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    ...roundCorners(radii.control),
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.errorSurface,
  },
  noticeText: { flex: 1 },
}));

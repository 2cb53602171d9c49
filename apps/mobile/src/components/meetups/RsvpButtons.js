import { useIsOnline } from '../../hooks/useIsOnline';
import { useRsvpMutation } from '../../hooks/useMeetups';
import { radii, roundCorners, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

function CurrentAnswer({ isGoing }) {
  const styles = useStyles();
  const color = isGoing ? 'success' : 'textMuted';
  return (
    <Row
      accessible
      role="status"
      aria-live="polite"
      aria-label={isGoing ? 'You’re going' : 'You’re not going'}
      justify="center"
      style={[styles.answer, isGoing && styles.goingAnswer]}
    >
      <Icon name="checkmark-circle" color={color} />
      <Text variant="bodyStrong" color={color} style={styles.answerText}>
        {isGoing ? 'Going' : 'Not going'}
      </Text>
    </Row>
  );
}

export function RsvpButtons({ meetup: { id, status, rsvpStatus } }) {
  const isOnline = useIsOnline();
  const { mutate: setRsvp, isPending, variables: pendingAnswer } = useRsvpMutation(id);

  function getButtonProps(answer) {
    return {
      isLoading: isPending && pendingAnswer === answer,
      isDisabled: !isOnline || (isPending && pendingAnswer !== answer),
      onPress: () => setRsvp(answer),
    };
  }

  function renderGoingOption() {
    if (rsvpStatus === 'going') return <CurrentAnswer isGoing />;
    if (status === 'full') return <Button label="Full" {...getButtonProps('going')} isDisabled />;
    return <Button label="Going" {...getButtonProps('going')} />;
  }

  return (
    <Row gap="md">
      <Column isFlexible>
        {rsvpStatus === 'not' ? (
          <CurrentAnswer isGoing={false} />
        ) : (
          <Button label="Not going" variant="secondary" {...getButtonProps('not')} />
        )}
      </Column>
      <Column isFlexible>{renderGoingOption()}</Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answer: {
    ...roundCorners(radii.control),
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
  },
  goingAnswer: { borderColor: colors.success },
  answerText: { flexShrink: 1 },
}));

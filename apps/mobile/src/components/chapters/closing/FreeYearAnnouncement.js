import { getLocalDate } from '@daystone/domain/dates';
import { getPremiumSource } from '@daystone/domain/premium';
import { useAccountState } from '../../../hooks/useAccount';
import { selectUser } from '../../../store/selectors';
import { formatDate } from '../../../utils/formatDates';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

function selectIsSubscribed(state) {
  return getPremiumSource(selectUser(state), Date.now()) === 'subscription';
}

export function FreeYearAnnouncement() {
  const { premiumUntil } = useAccountState(selectUser);
  const isSubscribed = useAccountState(selectIsSubscribed);

  return (
    <Card variant="accent">
      <Row>
        <Icon name="gift" color="onAccent" size={16} />
        <Text variant="overline" color="onAccentMuted">
          Four full chapters
        </Text>
      </Row>
      <Text role="heading" variant="heading" color="onAccent">
        You’ve earned a free year of Premium
      </Text>
      <Text variant="small" color="onAccentMuted">
        Future Self, the whole library and deeper insights are yours until{' '}
        {formatDate(getLocalDate(premiumUntil), 'shortWithYear')}.
        {isSubscribed && ' Your subscription keeps renewing unless you cancel it in the store.'}
      </Text>
    </Card>
  );
}

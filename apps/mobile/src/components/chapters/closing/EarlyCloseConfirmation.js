import { CHAPTER_LENGTH_DAYS } from '@daystone/domain/chapters';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../../hooks/useAccount';
import { selectUser } from '../../../store/selectors';
import { formatDate } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { Text } from '../../common/Text';
import { ChapterGrid } from '../ChapterGrid';

export function EarlyCloseConfirmation({ chapter, dayNumber, onConfirm }) {
  const navigation = useNavigation();
  const { freeYearGranted } = useAccountState(selectUser);
  const footer = (
    <>
      <Button label="Keep going" onPress={navigation.goBack} />
      <Button label="Close it early" variant="secondary" onPress={onConfirm} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={`Close Chapter ${chapter.number}`} isModal />}
      footer={footer}
    >
      <Card variant="hero">
        <Text variant="overline" color="accent">
          {formatCount(CHAPTER_LENGTH_DAYS - dayNumber, 'day')} to go
        </Text>
        <Text role="heading" variant="title" color="onHero">
          Close this chapter on day {dayNumber}?
        </Text>
        <ChapterGrid chapter={chapter} />
      </Card>
      <ListCard>
        <ListRow
          icon="gift-outline"
          title={`It won’t count ${freeYearGranted ? 'as a full chapter' : 'toward your free year'}`}
          subtitle={`It will if you close it on ${formatDate(chapter.endDate, 'short')} or later.`}
        />
        <ListRow
          icon="flame-outline"
          title="Your XP and streaks carry on"
          subtitle="The next chapter starts tomorrow."
        />
        <ListRow
          icon="create-outline"
          title="Edit the intention instead"
          subtitle="A new direction, the same chapter."
          onPress={() => navigation.replace('IntentionEditor')}
        />
      </ListCard>
    </Screen>
  );
}

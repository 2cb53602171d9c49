import { getLocalDate } from '@daystone/domain/dates';
import { FREE_YEAR_CHAPTER_COUNT } from '@daystone/domain/premium';
import { useAccountState } from '../../hooks/useAccount';
import { useFreeYearProgress } from '../../hooks/useFreeYearProgress';
import { useToday } from '../../hooks/useToday';
import { selectUser } from '../../store/selectors';
import { formatDate } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { StepProgress } from '../common/ProgressBar';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

function describeFreeYear({ user, fullChapterCount, today }) {
  if (user.freeYearGranted) {
    const endDate = getLocalDate(user.premiumUntil);
    return `${endDate < today ? 'It ran' : 'It’s yours'} until ${formatDate(endDate, 'shortWithYear')}.`;
  }
  const noun = fullChapterCount === 0 ? 'full chapter' : 'more full chapter';
  return `Finish ${formatCount(FREE_YEAR_CHAPTER_COUNT - fullChapterCount, noun)} to earn it.`;
}

export function FreeYearCard() {
  const today = useToday();
  const user = useAccountState(selectUser);
  const fullChapterCount = useFreeYearProgress().chapterCount;
  const progressText = user.freeYearGranted
    ? 'Earned'
    : `${fullChapterCount} of ${FREE_YEAR_CHAPTER_COUNT}`;

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">A free year of Premium</Text>
        <Text variant="smallStrong" color={user.freeYearGranted ? 'success' : 'accentText'}>
          {progressText}
        </Text>
      </Row>
      <StepProgress
        label={`Free year: ${progressText}`}
        filledCount={fullChapterCount}
        stepCount={FREE_YEAR_CHAPTER_COUNT}
      />
      <Text variant="caption" color="textMuted">
        {describeFreeYear({ user, fullChapterCount, today })}
      </Text>
    </Card>
  );
}

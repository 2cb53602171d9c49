import { useToday } from '../../hooks/useToday';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { formatChapterDay } from './formatChapterDay';

/** An active chapter's number and day, for a hero card. */
export function ChapterDayRow({ chapter }) {
  const today = useToday();
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="overline" color="accent">
        Chapter {chapter.number}
      </Text>
      <Text variant="smallStrong" color="onHero">
        {formatChapterDay(chapter, today)}
      </Text>
    </Row>
  );
}

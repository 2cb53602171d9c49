import { filterByDateRange } from '@daystone/domain/activity';
import { getChapterRange } from '@daystone/domain/chapters';
import { buildChapterStory } from '../components/story/buildChapterStory';
import { selectIdentity } from '../store/identity';
import { selectEntries, selectPrompts } from '../store/journal';
import { useAccountState } from './useAccount';
import { useChapterSummary } from './useChapterSummary';
import { useToday } from './useToday';

export function useChapterStory(chapter) {
  const today = useToday();
  const entries = useAccountState(selectEntries);
  const prompts = useAccountState(selectPrompts);
  const currentIdentity = useAccountState(selectIdentity);
  const summary = useChapterSummary(chapter);

  return buildChapterStory({
    chapter,
    summary,
    prompts,
    identity: chapter.closedDate ? chapter.identitySnapshot : currentIdentity,
    entries: filterByDateRange(entries, getChapterRange(chapter, today)).reverse(),
  });
}

import { countFullChapters } from '@daystone/domain/chapters';
import { FREE_YEAR_CHAPTER_COUNT } from '@daystone/domain/premium';
import { selectChapters, selectUser } from '../store/selectors';
import { useAccountState } from './useAccount';

export function useFreeYearProgress() {
  const { freeYearGranted } = useAccountState(selectUser);
  const chapters = useAccountState(selectChapters);
  const chapterCount = Math.min(countFullChapters(chapters), FREE_YEAR_CHAPTER_COUNT);
  return {
    isGranted: freeYearGranted,
    chapterCount,
    label: `${chapterCount} of ${FREE_YEAR_CHAPTER_COUNT} chapters`,
  };
}

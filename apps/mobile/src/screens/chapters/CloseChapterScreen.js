import { isClosedWithDraft } from '@daystone/domain/chapterClosing';
import { getChapterProgress } from '@daystone/domain/chapters';
import { useState } from 'react';
import { ChapterNotStarted } from '../../components/chapters/ChapterNotStarted';
import { ClosedElsewhere } from '../../components/chapters/closing/ClosedElsewhere';
import { ClosingCelebration } from '../../components/chapters/closing/ClosingCelebration';
import { ClosingSteps } from '../../components/chapters/closing/ClosingSteps';
import { EarlyCloseConfirmation } from '../../components/chapters/closing/EarlyCloseConfirmation';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useClosingDraft } from '../../hooks/useClosingDraft';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { selectChapter, submitChapterClosing } from '../../store/chapters';
import { selectActiveChapter } from '../../store/selectors';

/** The outcome is read from the synced records, so it also shows when a response was lost. */
export function CloseChapterScreen() {
  const account = useAccount();
  const activeChapter = useAccountState(selectActiveChapter);
  // Fixed on opening, because closing makes the next chapter the active one.
  const [chapterId] = useState(activeChapter.id);
  const chapter = useAccountState((state) => selectChapter(state, chapterId));
  const { phase, dayNumber } = getChapterProgress(chapter, useToday());
  const { draft, updateDraft, removeStoredDraft } = useClosingDraft(chapterId);
  const [isEarlyCloseConfirmed, setIsEarlyCloseConfirmed] = useState(false);

  const submission = useSubmit(async () => {
    await submitChapterClosing(account, chapterId, { ...draft, isEarlyCloseConfirmed });
    removeStoredDraft();
  });

  if (chapter.status === 'closed') {
    return isClosedWithDraft({ chapter, nextChapter: activeChapter, draft }) ? (
      <ClosingCelebration chapter={chapter} nextChapter={activeChapter} />
    ) : (
      <ClosedElsewhere chapter={chapter} draft={draft} />
    );
  }
  if (phase === 'upcoming') return <ChapterNotStarted chapter={chapter} />;
  if (phase === 'running' && !isEarlyCloseConfirmed) {
    return (
      <EarlyCloseConfirmation
        chapter={chapter}
        dayNumber={dayNumber}
        onConfirm={() => setIsEarlyCloseConfirmed(true)}
      />
    );
  }
  return (
    <ClosingSteps chapter={chapter} draft={draft} onChange={updateDraft} submission={submission} />
  );
}

import { isWrittenEntry } from '@daystone/domain/activity';
import { getIdentityProgress } from '@daystone/domain/identity';
import { chooseSuggestion, listHabitsMissedYesterday } from '@daystone/domain/suggestions';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useToday } from '../../hooks/useToday';
import { selectIdentity } from '../../store/identity';
import { selectActiveChapter, selectHabits, selectRecords } from '../../store/selectors';
import { Button } from '../common/Button';
import { SuggestionFrame } from './SuggestionFrame';
import { YesterdayCard } from './YesterdayCard';

const NO_DISMISSALS = {};

const CLOSE_CHAPTER = {
  icon: 'flag-outline',
  title: 'You’ve reached ninety days',
  message: 'Look back, then turn the page.',
  actionLabel: 'Close this chapter',
  openScreen: (navigation) => navigation.navigate('CloseChapter'),
};

const SETUP_STEPS = {
  identity: {
    icon: 'compass-outline',
    title: 'Who are you becoming?',
    message: 'Name your roles and your why, so each tick counts toward something.',
    actionLabel: 'Work on my identity',
    openScreen: (navigation) => navigation.navigate('IdentityGuide'),
  },
  journal: {
    icon: 'book-outline',
    title: 'Start your story',
    message: 'One question a day. Two sentences are enough.',
    actionLabel: 'Write my first entry',
    openScreen: (navigation, today) => navigation.navigate('JournalEditor', { date: today }),
  },
  deepWork: {
    icon: 'timer-outline',
    title: 'Give one thing 25 minutes',
    message: 'Time a focused session and see where your effort goes.',
    actionLabel: 'Try deep work',
    openScreen: (navigation) => navigation.navigate('DeepWork'),
  },
};

function listOpenSetupSteps(state) {
  const isComplete = {
    identity: getIdentityProgress(selectIdentity(state)).nextSection === null,
    journal: selectRecords(state, 'journalEntry').some(isWrittenEntry),
    deepWork: selectRecords(state, 'deepWorkSession').length > 0,
  };
  return Object.keys(SETUP_STEPS).filter((step) => !isComplete[step]);
}

function selectSuggestion(state, { dismissalDates, today }) {
  const { checksByHabit } = state;
  const missedHabits = listHabitsMissedYesterday({
    habits: selectHabits(state),
    checksByHabit,
    today,
  });
  return chooseSuggestion({
    chapter: selectActiveChapter(state),
    hasMissedYesterday: missedHabits.length > 0,
    listOpenSetupSteps: () => listOpenSetupSteps(state),
    dismissalDates,
    today,
  });
}

export function SuggestionCard() {
  const navigation = useNavigation();
  const today = useToday();
  const [dismissalDates, setDismissalDates] = useLocalValue('suggestionDismissals', NO_DISMISSALS);
  const suggestion = useAccountState((state) => selectSuggestion(state, { dismissalDates, today }));
  const dismissSuggestion = () => setDismissalDates({ ...dismissalDates, [suggestion]: today });

  if (suggestion === null) return null;
  if (suggestion === 'checkYesterday')
    return <YesterdayCard key={today} today={today} onDismiss={dismissSuggestion} />;

  const { actionLabel, openScreen, ...frameProps } = SETUP_STEPS[suggestion] ?? CLOSE_CHAPTER;
  return (
    <SuggestionFrame {...frameProps} onDismiss={dismissSuggestion}>
      <Button
        label={actionLabel}
        variant={suggestion === 'closeChapter' ? 'primary' : 'muted'}
        isCompact
        onPress={() => openScreen(navigation, today)}
      />
    </SuggestionFrame>
  );
}

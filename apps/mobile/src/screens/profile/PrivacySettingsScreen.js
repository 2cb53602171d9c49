import { AppLockSetting } from '../../components/appLock/AppLockSetting';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SettingsHero } from '../../components/profile/SettingsHero';
import { useClearHistoryAction } from '../../hooks/useClearHistoryAction';

export function PrivacySettingsScreen() {
  const clearHistoryAction = useClearHistoryAction();

  return (
    <Screen header={<ScreenHeader title="Privacy and app lock" />}>
      <SettingsHero
        icon="lock-closed"
        title="For your eyes only"
        message="With app lock on, Daystone locks whenever you leave it, and stays hidden in the app switcher."
      />
      <AppLockSetting />
      <SectionHeader title="Who sees what" />
      <ListCard>
        <ListRow
          icon="eye-off-outline"
          title="Only you"
          subtitle="Journal, habits, identity, deep work, Partner Map, Future Self, e-mail address and location"
        />
        <ListRow
          icon="people-outline"
          title="Other members"
          subtitle="Name, level, chapter number, leaderboard XP, posts, comments and meet-ups you’re going to"
        />
      </ListCard>
      <ListCard>
        <ListRow title="Clear Future Self history" trailing={null} {...clearHistoryAction} />
      </ListCard>
    </Screen>
  );
}

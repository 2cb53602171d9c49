import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SettingsHero } from '../../components/profile/SettingsHero';
import { useDataExport } from '../../hooks/useDataExport';

const CONTENTS = [
  { icon: 'checkmark-circle-outline', title: 'Your days', subtitle: 'Habits, ticks and deep work' },
  { icon: 'book-outline', title: 'Your story', subtitle: 'Chapters, journal and Future Self' },
  { icon: 'compass-outline', title: 'Who you are', subtitle: 'Identity work and Partner Map' },
  { icon: 'people-outline', title: 'Community', subtitle: 'Posts, comments, Pockets and meet-ups' },
  { icon: 'person-outline', title: 'Account', subtitle: 'Your details and membership' },
];

export function ExportDataScreen() {
  const { submit, isSubmitting, error } = useDataExport();

  return (
    <Screen
      header={<ScreenHeader title="Export my data" />}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error)} />
          <Button label="Export" icon="share-outline" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <OfflineBanner message="Offline. Connect to export your data." />
      <SettingsHero
        icon="download"
        title="It’s all yours"
        message="Everything but your photos, in one JSON file. Anyone who has the file can read it, so keep it somewhere private."
      />
      <SectionHeader title="What’s inside" />
      <ListCard>
        {CONTENTS.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListCard>
    </Screen>
  );
}

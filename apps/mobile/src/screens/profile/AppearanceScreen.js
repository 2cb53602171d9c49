import { Card } from '../../components/common/Card';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Row } from '../../components/common/Stack';
import { AppearanceOption } from '../../components/profile/AppearanceOption';
import { usePreferences } from '../../hooks/usePreferences';

const OPTIONS = [
  { appearance: 'system', label: 'Automatic' },
  { appearance: 'light', label: 'Light' },
  { appearance: 'dark', label: 'Dark' },
];

export function AppearanceScreen() {
  const selectedAppearance = usePreferences((preferences) => preferences.appearance);
  const setAppearance = usePreferences((preferences) => preferences.setAppearance);

  return (
    <Screen header={<ScreenHeader title="Appearance" />}>
      <Card>
        <Row gap="md" role="radiogroup" aria-label="Appearance">
          {OPTIONS.map((option) => (
            <AppearanceOption
              key={option.appearance}
              {...option}
              isSelected={option.appearance === selectedAppearance}
              onPress={() => setAppearance(option.appearance)}
            />
          ))}
        </Row>
      </Card>
      <SectionHeader title="Set by your phone" />
      <ListCard>
        <ListRow
          icon="contrast-outline"
          title="Automatic theme"
          subtitle="Turns light or dark when your phone does."
        />
        <ListRow
          icon="text-outline"
          title="Text size"
          subtitle="Grows with your phone’s text size."
        />
        <ListRow
          icon="pulse-outline"
          title="Motion"
          subtitle="Stops when your phone reduces motion."
        />
      </ListCard>
    </Screen>
  );
}

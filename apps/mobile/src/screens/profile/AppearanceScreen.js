import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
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
      <Text variant="caption" color="textMuted" align="center">
        Automatic follows your phone’s light or dark setting. Text size and motion always follow
        your phone.
      </Text>
    </Screen>
  );
}

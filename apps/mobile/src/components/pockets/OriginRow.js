import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOrigin } from '../../hooks/useOrigin';
import { useServices } from '../../hooks/useServices';
import { selectUser } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { ActionSheet } from '../common/ActionSheet';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';

const SETTINGS_DIALOG = {
  title: 'Location is off for Daystone',
  message: 'Allow it in Settings, then try again. Other members never see where you are.',
  confirmLabel: 'Open Settings',
};

function describeOrigin({ origin, positionStatus, city }) {
  if (positionStatus === 'granted') return 'Near your current location';
  if (!origin) return 'No home city yet';
  return city ? `Near ${city}, your home city` : 'Near your home area';
}

function describePosition({ positionStatus, isLocating }) {
  if (isLocating) return 'Finding your location…';
  if (positionStatus === 'granted') return 'Never shown to other members';
  return positionStatus === 'denied'
    ? 'Location is off for Daystone'
    : 'Couldn’t find your location';
}

/** Says which point distances are measured from, and offers to change it. */
export function OriginRow() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { dialogs, links } = useServices();
  const { city } = useAccountState(selectUser);
  const { origin, positionStatus, isLocating, requestPosition } = useOrigin();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  async function locatePhone() {
    const position = await requestPosition();
    if (position?.status === 'denied' && (await dialogs.confirm(SETTINGS_DIALOG))) {
      await links.openSystemSettings();
    }
  }

  return (
    <>
      <Row style={styles.row}>
        <Icon name={positionStatus === 'granted' ? 'navigate' : 'home'} color="accentText" />
        <Column isFlexible accessible>
          <Text variant="smallStrong">{describeOrigin({ origin, positionStatus, city })}</Text>
          <Text variant="caption" color="textMuted">
            {describePosition({ positionStatus, isLocating })}
          </Text>
        </Column>
        <TextButton
          label="Change"
          accessibilityLabel="Change location"
          isCompact
          isDisabled={!isOnline}
          onPress={() => setIsMenuVisible(true)}
        />
      </Row>
      <ActionSheet
        title="Where should we look?"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { title: 'Use my current location', icon: 'navigate-outline', onPress: locatePhone },
          {
            title: 'Change my home city',
            subtitle: 'Used when your location isn’t available',
            icon: 'home-outline',
            onPress: () => navigation.navigate('EditHomeArea'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, gap: spacing.md },
});

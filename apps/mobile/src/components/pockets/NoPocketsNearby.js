import { NEARBY_RADIUS_KM } from '@daystone/domain/pockets';
import { useNavigation } from '@react-navigation/native';
import { LandscapeNotice } from './LandscapeNotice';

export function NoPocketsNearby() {
  const navigation = useNavigation();
  return (
    <LandscapeNotice
      overline="Open country"
      title="No Pockets nearby yet"
      message={`There isn’t one within ${NEARBY_RADIUS_KM} km for now. You’re welcome at any Pocket’s meet-ups, wherever you live.`}
      action={{
        label: 'See meet-ups further afield',
        onPress: () => navigation.navigate('Meetups', { isAnyDistance: true }),
      }}
    />
  );
}

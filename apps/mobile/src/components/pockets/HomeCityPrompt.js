import { useNavigation } from '@react-navigation/native';
import { useOrigin } from '../../hooks/useOrigin';
import { LandscapeNotice } from './LandscapeNotice';

/** Renders only when there is neither a position nor a home area to measure distances from. */
export function HomeCityPrompt() {
  const navigation = useNavigation();
  const { origin, isLocating } = useOrigin();
  if (origin || isLocating) return null;

  return (
    <LandscapeNotice
      overline="Men near you"
      title="Where’s home?"
      message="Name your town or city to see the Pockets and meet-ups around it. Other members never see it."
      action={{ label: 'Choose your city', onPress: () => navigation.navigate('EditHomeArea') }}
    />
  );
}

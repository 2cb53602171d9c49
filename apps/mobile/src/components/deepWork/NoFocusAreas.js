import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';

export function NoFocusAreas() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="locate-outline"
      title="What deserves your focus?"
      message="Each session counts toward a focus area, so you can see where your effort goes."
      action={{ label: 'Add a focus area', onPress: () => navigation.navigate('FocusAreaEditor') }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../common/ListRow';

/** A ListRow that opens the stack screen `screenName`. */
export function ScreenLinkRow({ screenName, params, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(screenName, params)} />;
}

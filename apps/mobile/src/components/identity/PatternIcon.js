import { Icon } from '../common/Icon';
import { LIST_CONTENT } from './listContent';

export function PatternIcon({ section }) {
  const { icon, color } = LIST_CONTENT[section];
  return <Icon name={icon} color={color} size={24} />;
}

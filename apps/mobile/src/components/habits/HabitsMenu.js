import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccountState } from '../../hooks/useAccount';
import { selectActiveHabits, selectHabits } from '../../store/selectors';
import { formatCount } from '../../utils/formatNumbers';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

export function HabitsMenu() {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const activeCount = useAccountState(selectActiveHabits).length;
  const archivedCount = useAccountState(selectHabits).length - activeCount;

  const actions = [
    activeCount > 1 && {
      title: 'Reorder habits',
      subtitle: 'Put them in the order of your day',
      icon: 'swap-vertical-outline',
      onPress: () => navigation.navigate('ReorderHabits'),
    },
    {
      title: 'Archived habits',
      subtitle: archivedCount === 0 ? 'None so far' : formatCount(archivedCount, 'habit'),
      icon: 'archive-outline',
      onPress: () => navigation.navigate('ArchivedHabits'),
    },
  ];

  return (
    <>
      <IconButton
        label="Manage habits"
        icon="ellipsis-horizontal"
        variant="surface"
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        title="Manage habits"
        actions={actions}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

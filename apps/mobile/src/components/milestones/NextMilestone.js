import { findNextMilestone } from '@daystone/domain/milestones';
import { useNavigation } from '@react-navigation/native';
import { useMilestones } from '../../hooks/useMilestones';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { MilestoneRow } from './MilestoneRow';

export function NextMilestone() {
  const navigation = useNavigation();
  const milestone = findNextMilestone(useMilestones());
  if (!milestone) return null;

  return (
    <>
      <SectionHeader title="Within reach">
        <TextButton
          label="All milestones"
          isCompact
          onPress={() => navigation.navigate('Milestones')}
        />
      </SectionHeader>
      <ListCard>
        <MilestoneRow milestone={milestone} />
      </ListCard>
    </>
  );
}

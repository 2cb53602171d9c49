import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { IkigaiCard } from './IkigaiCard';
import { PatternList } from './PatternList';
import { RoleList } from './RoleList';
import { UnsavedSections } from './UnsavedSections';
import { WhyHero } from './WhyHero';

function EditableHeader({ title, onEdit }) {
  return (
    <SectionHeader title={title}>
      <TextButton label="Edit" accessibilityLabel={`Edit ${title}`} isCompact onPress={onEdit} />
    </SectionHeader>
  );
}

/** The whole identity, as direct children of a Screen. Each section opens its editor. */
export function IdentitySections() {
  const navigation = useNavigation();
  const editRoles = () => navigation.navigate('RoleListEditor');
  const editBreaking = () => navigation.navigate('PatternListEditor', { section: 'breaking' });
  const editBuilding = () => navigation.navigate('PatternListEditor', { section: 'building' });

  return (
    <>
      <UnsavedSections />
      <WhyHero />
      <EditableHeader title="Roles" onEdit={editRoles} />
      <RoleList onEdit={editRoles} />
      <EditableHeader title="Ikigai" onEdit={() => navigation.navigate('IkigaiEditor')} />
      <IkigaiCard />
      <EditableHeader title="Patterns I’m breaking" onEdit={editBreaking} />
      <PatternList section="breaking" onEdit={editBreaking} />
      <EditableHeader title="Patterns I’m building" onEdit={editBuilding} />
      <PatternList section="building" onEdit={editBuilding} />
    </>
  );
}

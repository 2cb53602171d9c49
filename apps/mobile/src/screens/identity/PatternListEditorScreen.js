import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { LIST_CONTENT } from '../../components/identity/listContent';
import { ListEditor } from '../../components/identity/ListEditor';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';
import { selectActiveHabits } from '../../store/selectors';

const SECTION_OPTIONS = ['breaking', 'building'].map((value) => ({
  value,
  label: LIST_CONTENT[value].title,
}));

export function PatternListEditorScreen({ navigation, route }) {
  const section = route.params?.section ?? 'breaking';
  const { building } = useAccountState(selectIdentity);
  const habits = useAccountState(selectActiveHabits);
  const openSection = (value) => navigation.setParams({ section: value });
  const isBuildingNext = section === 'breaking' && building.length === 0;

  function getSubtitle({ replacementId, habitId }) {
    const replacement = building.find(({ id }) => id === replacementId);
    if (replacement) return `Instead: ${replacement.text}`;
    return habits.find(({ id }) => id === habitId)?.name;
  }

  return (
    <ListEditor
      key={section}
      section={section}
      header={
        <>
          <ScreenHeader title="Patterns" isModal />
          <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={openSection} />
        </>
      }
      getSubtitle={getSubtitle}
      onEditItem={({ id }) => navigation.navigate('PatternEditor', { section, patternId: id })}
      finishLabel={isBuildingNext ? 'Next: what you’re building' : 'Done'}
      onFinish={isBuildingNext ? () => openSection('building') : navigation.goBack}
    />
  );
}

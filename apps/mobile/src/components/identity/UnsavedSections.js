import { getIkigaiSection, IKIGAI_FIELDS } from '@daystone/domain/identity';
import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useAccountState } from '../../hooks/useAccount';
import { getSectionDraftName } from '../../store/identity';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IKIGAI_CONTENT } from './ikigaiContent';
import { LIST_CONTENT } from './listContent';

const EDITORS = [
  { section: 'why', title: 'My why', screen: 'WhyEditor', params: { mode: 'direct' } },
  { section: 'roles', title: 'Roles', screen: 'RoleListEditor' },
  ...IKIGAI_FIELDS.map((field) => ({
    section: getIkigaiSection(field),
    title: IKIGAI_CONTENT[field].title,
    screen: 'IkigaiEditor',
    params: { field },
  })),
  ...['breaking', 'building'].map((section) => ({
    section,
    title: LIST_CONTENT[section].title,
    screen: 'PatternListEditor',
    params: { section },
  })),
];

function selectEditorsWithDraft({ localValues }) {
  return EDITORS.filter(({ section }) => getSectionDraftName(section) in localValues);
}

/** Links to the editor of each section that has a draft. */
export function UnsavedSections() {
  const navigation = useNavigation();
  const editors = useAccountState(useShallow(selectEditorsWithDraft));
  if (editors.length === 0) return null;

  return (
    <ListCard>
      {editors.map(({ section, title, screen, params }) => (
        <ListRow
          key={section}
          icon="document-text-outline"
          title={title}
          subtitle="Your latest edit isn’t saved yet"
          subtitleColor="accentText"
          onPress={() => navigation.navigate(screen, params)}
        />
      ))}
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { orderBy, uniqBy } from 'es-toolkit';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import {
  selectConflicts,
  selectLocalDrafts,
  selectRejectedDrafts,
} from '../../store/journalDrafts';
import { formatRelativeDate } from '../../utils/formatDates';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

const CONFLICT_ROW = { icon: 'git-merge-outline', title: 'Written on two phones' };
const DRAFT_ROW = { icon: 'document-text-outline', title: 'A draft is waiting' };

/** Links to each date that has writing outside its entry, which would otherwise go unnoticed. */
export function UnresolvedTexts() {
  const navigation = useNavigation();
  const today = useToday();
  const conflicts = useAccountState(selectConflicts);
  const drafts = [...useAccountState(selectLocalDrafts), ...useAccountState(selectRejectedDrafts)];
  const rows = uniqBy(
    [
      ...conflicts.map(({ date }) => ({ date, ...CONFLICT_ROW })),
      ...drafts.map(({ date }) => ({ date, ...DRAFT_ROW })),
    ],
    ({ date }) => date,
  );

  if (rows.length === 0) return null;
  return (
    <ListCard>
      {orderBy(rows, ['date'], ['desc']).map(({ date, icon, title }) => (
        <ListRow
          key={date}
          icon={icon}
          title={title}
          subtitle={`${formatRelativeDate(date, today)} · Every word is kept`}
          onPress={() => navigation.navigate('JournalEditor', { date })}
        />
      ))}
    </ListCard>
  );
}

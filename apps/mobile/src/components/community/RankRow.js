import { useNavigation } from '@react-navigation/native';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { ListRow } from '../common/ListRow';
import { formatRank, formatRankStatus } from './formatRank';

export function RankRow() {
  const navigation = useNavigation();
  const { data: leaderboard } = useLeaderboard('week');
  const rank = leaderboard?.currentUserEntry?.rank;
  return (
    <ListRow
      icon="trophy-outline"
      title={rank ? `${formatRank(rank)} on the leaderboard` : 'Leaderboard'}
      subtitle={leaderboard ? formatRankStatus(leaderboard) : 'See where you stand this week'}
      onPress={() => navigation.navigate('Community', { section: 'leaderboards' })}
    />
  );
}

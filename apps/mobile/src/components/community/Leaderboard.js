import { getPeriodRange } from '@daystone/domain/leaderboard';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { useSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useToday';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { formatDate } from '../../utils/formatDates';
import { Chip, ChipGroup } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { useContentInset } from '../common/Screen';
import { ScreenList } from '../common/ScreenList';
import { Skeleton, SkeletonList } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { CardListItem } from './CardListItem';
import { formatEntryLabel } from './formatRank';
import { LeaderboardRow } from './LeaderboardRow';
import { MemberSheet } from './MemberSheet';
import { OwnRankBar } from './OwnRankBar';
import { Podium, PODIUM_SIZE } from './Podium';

const PERIODS = {
  week: { label: 'This week', endDateStyle: 'weekday' },
  quarter: { label: 'This quarter', endDateStyle: 'short' },
};

const SKELETON = (
  <Column gap="md">
    <Skeleton height={188} radius={radii.hero} />
    <SkeletonList rowCount={3} />
  </Column>
);

function PeriodSelector({ period, onChange }) {
  const styles = useStyles();
  const today = useToday();
  const { endDate } = getPeriodRange(period, today);
  return (
    <Row justify="space-between" isWrapping style={styles.periods}>
      <ChipGroup style={styles.chips}>
        {Object.entries(PERIODS).map(([value, { label }]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === period}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textMuted">
        Ends {endDate === today ? 'today' : formatDate(endDate, PERIODS[period].endDateStyle)}
      </Text>
    </Row>
  );
}

function LeaderboardTop({ query, period, onPressEntry }) {
  const navigation = useNavigation();
  if (!query.data) return <QueryFallback query={query} skeleton={SKELETON} />;
  if (query.data.entries.length > 0)
    return <Podium entries={query.data.entries} onPressEntry={onPressEntry} />;
  return (
    <EmptyState
      icon="trophy-outline"
      title="First place is open"
      message={`Nobody is ranked yet this ${period}. One tick puts you on top.`}
      action={{ label: 'Go to habits', onPress: () => navigation.navigate('Habits') }}
    />
  );
}

export function Leaderboard({ period, onChangePeriod }) {
  const styles = useStyles();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const query = useLeaderboard(period);
  const memberSheet = useSheet();
  const paddingBottom = useContentInset() - spacing.sm;
  const [barHeight, setBarHeight] = useState(0);
  const listedEntries = query.data?.entries.slice(PODIUM_SIZE) ?? [];
  // A hidden user needs the bar on an empty leaderboard too, because it holds that setting.
  const isOwnRankShown = query.data?.entries.length > 0 || query.data?.isHidden;

  const openMember = (entry) => memberSheet.open(entry.userId);

  return (
    <>
      <ScreenList
        data={listedEntries}
        keyExtractor={(entry) => entry.userId}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === listedEntries.length - 1}>
            <LeaderboardRow
              entry={item}
              label={formatEntryLabel(item)}
              title={item.userId === userId ? 'You' : item.displayName}
              onPress={openMember}
            />
          </CardListItem>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <>
            <PeriodSelector period={period} onChange={onChangePeriod} />
            <LeaderboardTop query={query} period={period} onPressEntry={openMember} />
          </>
        }
        ListFooterComponent={<View style={{ height: barHeight + spacing.xs }} />}
        onRefresh={() => isOnline && query.refetch()}
      />
      {isOwnRankShown && (
        <View style={[styles.ownRank, { paddingBottom }]}>
          <OwnRankBar
            leaderboard={query.data}
            onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
          />
        </View>
      )}
      <MemberSheet sheet={memberSheet} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  periods: { marginVertical: -spacing.xs },
  chips: { flexShrink: 1 },
  ownRank: {
    position: 'absolute',
    left: spacing.base,
    right: spacing.base,
    bottom: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
}));

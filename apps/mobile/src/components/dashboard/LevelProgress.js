import { calculateLevelProgress } from '@daystone/domain/xp';
import { useAccountState } from '../../hooks/useAccount';
import { useCountUp } from '../../hooks/useCountUp';
import { selectXpTotal } from '../../store/selectors';
import { formatNumber } from '../../utils/formatNumbers';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function LevelProgress() {
  const xpTotal = useCountUp(useAccountState(selectXpTotal));
  const { level, xpToNextLevel, fraction } = calculateLevelProgress(xpTotal);

  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <Row gap="xs">
          <Text variant="smallStrong" color="onHero">
            Level {level}
          </Text>
          <Text variant="small" color="onHeroMuted" aria-hidden>
            ·
          </Text>
          <Text variant="small" color="onHeroMuted" isTabular>
            {formatNumber(xpTotal)} XP
          </Text>
        </Row>
        <Text variant="caption" color="onHeroMuted" isTabular>
          {xpToNextLevel} to level {level + 1}
        </Text>
      </Row>
      <ProgressBar label={`Progress to level ${level + 1}`} fraction={fraction} isOnHero />
    </Column>
  );
}

import { TEXT_LIMITS } from '@daystone/domain/limits';
import { normalizeLine } from '@daystone/domain/text';
import { calculateLevel } from '@daystone/domain/xp';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useTextValidation } from '../../hooks/useTextValidation';
import { selectXpTotal } from '../../store/selectors';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

export function useNameValidation(displayName) {
  return useTextValidation(displayName, TEXT_LIMITS.displayName, 'Enter a name to go by.');
}

function NamePreview({ name }) {
  const { userId } = useAccount();
  const level = calculateLevel(useAccountState(selectXpTotal));
  return (
    <Card variant="hero">
      <Text variant="overline" color="accent">
        How members see you
      </Text>
      <Row gap="md">
        <Avatar name={name} userId={userId} size={52} />
        <Column isFlexible>
          <Text variant="heading" color="onHero" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="onHeroMuted">
            Level {level}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** The display name's field, above a live preview. Other props go to the TextField. */
export function NameField({ value, ...fieldProps }) {
  return (
    <>
      <TextField
        label="Your name"
        value={value}
        limit={TEXT_LIMITS.displayName}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        {...fieldProps}
      />
      <NamePreview name={normalizeLine(value) || 'You'} />
    </>
  );
}

import { isBlank } from '@daystone/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function WhyCard() {
  const navigation = useNavigation();
  const why = useAccountState((state) => selectIdentity(state).why);
  const overline = (
    <Text variant="overline" color="onAccentMuted">
      My why
    </Text>
  );

  if (isBlank(why)) {
    return (
      <Card variant="accent">
        {overline}
        <Text variant="prose" color="onAccent">
          What will get you up on the days you don’t feel like it?
        </Text>
        <Button
          label="Write my why"
          variant="onAccent"
          isCompact
          onPress={() => navigation.navigate('WhyEditor')}
        />
      </Card>
    );
  }
  return (
    <Touchable label={`My why: ${why}`} onPress={() => navigation.navigate('Identity')}>
      <Card variant="accent">
        {overline}
        <Text variant="prose" color="onAccent" numberOfLines={5}>
          {why.trim()}
        </Text>
      </Card>
    </Touchable>
  );
}

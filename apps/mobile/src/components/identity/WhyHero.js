import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';
import { spacing } from '../../styles/layout';
import { fonts } from '../../styles/typography';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { WHY_EXAMPLES } from './whyContent';

const LARGE_TEXT_MAX_LENGTH = 140;
const COLLAPSIBLE_MIN_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 6;

function WhyInvitation() {
  const navigation = useNavigation();
  return (
    <Card variant="hero">
      <Text role="heading" variant="overline" color="accent">
        My why
      </Text>
      <Text variant="heading" color="onHero" style={styles.why}>
        One sentence that still holds on a hard day.
      </Text>
      <Text variant="small" color="onHeroMuted">
        For example: “{WHY_EXAMPLES[0]}”
      </Text>
      <Button
        label="Write your why"
        icon="create-outline"
        variant="onHero"
        isCompact
        onPress={() => navigation.navigate('WhyEditor')}
      />
    </Card>
  );
}

export function WhyHero() {
  const navigation = useNavigation();
  const why = useAccountState(selectIdentity).why.trim();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = why.length >= COLLAPSIBLE_MIN_LENGTH;
  if (!why) return <WhyInvitation />;

  return (
    <Card variant="hero">
      <Touchable
        label={`Edit my why: ${why}`}
        onPress={() => navigation.navigate('WhyEditor')}
        style={styles.content}
      >
        <Row justify="space-between">
          <Text variant="overline" color="accent">
            My why
          </Text>
          <Icon name="create-outline" color="onHeroMuted" />
        </Row>
        <Text
          variant={why.length > LARGE_TEXT_MAX_LENGTH ? 'prose' : 'heading'}
          color="onHero"
          numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          style={styles.why}
        >
          {why}
        </Text>
      </Touchable>
      {isCollapsible && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Read it all'}
          color="accent"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  why: { fontFamily: fonts.serif },
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});

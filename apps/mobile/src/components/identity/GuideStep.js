import { View } from 'react-native';
import { radii, sizes } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GUIDE_CONTENT } from './guideContent';
import { TimelineRow } from './TimelineRow';

const ICON_COLORS = { complete: 'surface', next: 'onAccent', pending: 'textMuted' };

/** One step of the guided path. `status` is 'complete', 'next' or 'pending'. */
export function GuideStep({ section, identity, status, isLast, onPress }) {
  const styles = useStyles();
  const { title, icon, explanation, durationMinutes, getPreview } = GUIDE_CONTENT[section];
  const isComplete = status === 'complete';
  const marker = (
    <View style={[styles.marker, styles[status]]}>
      <Icon name={isComplete ? 'checkmark' : icon} color={ICON_COLORS[status]} size={22} />
    </View>
  );

  return (
    <Touchable label={`${title}, ${isComplete ? 'done' : explanation}`} onPress={onPress}>
      <TimelineRow marker={marker} isLast={isLast}>
        <Row justify="space-between" isWrapping>
          <Text variant="section">{title}</Text>
          {!isComplete && <Badge label={`${durationMinutes} min`} isMuted={status === 'pending'} />}
        </Row>
        {isComplete ? (
          <Text numberOfLines={2} style={styles.preview}>
            {getPreview(identity)}
          </Text>
        ) : (
          <Text variant="small" color="textMuted">
            {explanation}
          </Text>
        )}
      </TimelineRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  complete: { backgroundColor: colors.success },
  next: { backgroundColor: colors.accent },
  pending: { backgroundColor: colors.surfaceMuted },
  preview: { fontFamily: fonts.serif },
}));

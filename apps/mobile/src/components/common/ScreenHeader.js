import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** The header of a pushed screen, or with `isModal` of an editor. `action` is a trailing control. */
export function ScreenHeader({ title, action, isModal = false, onBack }) {
  const navigation = useNavigation();
  return (
    <Row>
      <View style={styles.side}>
        <IconButton
          label={isModal ? 'Close' : 'Back'}
          icon={isModal ? 'close' : 'chevron-back'}
          onPress={onBack ?? navigation.goBack}
          style={styles.backButton}
        />
      </View>
      {Boolean(title) && (
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.action]}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, minWidth: sizes.touchTarget + spacing.lg, flexDirection: 'row' },
  backButton: { marginLeft: -spacing.sm },
  title: { flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
});

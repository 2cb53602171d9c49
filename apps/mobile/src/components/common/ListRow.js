import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHEVRON = <Icon name="chevron-forward" color="textMuted" size={18} />;

/**
 * A row with an `icon` tile or a `leading` element. With `onPress` it is a control that ends in a
 * chevron, unless `trailing` (or null) replaces that. Other props go to the Touchable.
 */
export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} isDestructive={isDestructive} /> : leading}
      <Column isFlexible>
        <Text variant="bodyMedium" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </Column>
      {onPress && trailing === undefined ? CHEVRON : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={[styles.row, touchableProps.isDisabled && styles.disabled]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  disabled: { opacity: 0.5 },
});

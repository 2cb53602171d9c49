import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { Text } from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function getBackgroundColor(colors, userId) {
  if (!userId) return colors.heroGradient[1];
  const hash = sumBy([...userId], (character) => character.codePointAt(0));
  return colors.avatars[hash % colors.avatars.length];
}

/** `userId` selects the colour of another user. Without it the avatar is the signed-in user's. */
export function Avatar({ name, userId, size = 40 }) {
  const backgroundColor = getBackgroundColor(useTheme().colors, userId);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="bodyStrong"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});

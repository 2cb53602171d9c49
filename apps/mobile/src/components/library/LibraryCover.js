import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { formatAuthors } from './libraryDisplay';

const TYPICAL_WIDTH = 171;
const LOCK_SIZE = 30;

// These sizes are fractions of the cover's width.
const TEXT_WIDTH = 0.8;
const TITLE_AREA = 0.38;
const TITLE_SIZE_RANGE = [0.07, 0.128];
const AUTHOR_SIZE = 0.07;

/** The average character width of a wide word, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.61;

/** Returns the largest size at which the title fits its area and no word has to break. */
function calculateTitleSize(title) {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const wordLimit = TEXT_WIDTH / (longestWordLength * CHARACTER_WIDTH);
  const areaLimit = Math.sqrt(TITLE_AREA / (title.length * CHARACTER_WIDTH));
  return clamp(Math.min(wordLimit, areaLimit), ...TITLE_SIZE_RANGE);
}

function CoverText({ fontSize, style, ...textProps }) {
  const sizeStyle = { fontSize, lineHeight: fontSize * 1.25 };
  return <Text color="onHero" allowFontScaling={false} style={[sizeStyle, style]} {...textProps} />;
}

/**
 * A typographic cover as wide as `fixedWidth` or else its parent. `item.coverUrl` is drawn over it,
 * so the typography also shows while the image loads and when it fails to.
 */
export function LibraryCover({ item, fixedWidth }) {
  const styles = useStyles();
  const { covers } = useTheme().colors;
  const [width, setWidth] = useState(fixedWidth ?? TYPICAL_WIDTH);
  const shapeStyle = {
    width: fixedWidth,
    backgroundColor: covers[item.sequence % covers.length],
    borderRadius: width * 0.07,
    borderTopLeftRadius: width * 0.03,
    borderBottomLeftRadius: width * 0.03,
  };

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.cover, shapeStyle]}
    >
      <View style={styles.spine} />
      <View style={styles.disc} />
      <View style={styles.texts}>
        <CoverText
          variant="heading"
          fontSize={width * calculateTitleSize(item.title)}
          numberOfLines={8}
        >
          {item.title}
        </CoverText>
        <CoverText
          variant="caption"
          fontSize={width * AUTHOR_SIZE}
          numberOfLines={2}
          style={item.isLocked && styles.authorsBesideLock}
        >
          {formatAuthors(item)}
        </CoverText>
      </View>
      {item.coverUrl && (
        <Image
          source={item.coverUrl}
          recyclingKey={item.coverUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.isLocked && (
        <Gradient variant="accent" style={styles.lock}>
          <Icon name="lock-closed" color="onAccent" size={15} />
        </Gradient>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { aspectRatio: 0.76, overflow: 'hidden', boxShadow: `0 4px 10px ${colors.shadow}` },
  spine: {
    width: '4.5%',
    height: '100%',
    borderRightWidth: 1,
    borderRightColor: colors.onHero,
    backgroundColor: colors.black,
    opacity: 0.2,
  },
  disc: {
    position: 'absolute',
    right: '-17%',
    bottom: '-3%',
    width: '65%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.heroOverlay,
  },
  texts: {
    position: 'absolute',
    top: '8%',
    bottom: '8%',
    left: '12%',
    width: `${TEXT_WIDTH * 100}%`,
    justifyContent: 'space-between',
  },
  authorsBesideLock: { marginRight: LOCK_SIZE + spacing.xs },
  lock: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: LOCK_SIZE,
    height: LOCK_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

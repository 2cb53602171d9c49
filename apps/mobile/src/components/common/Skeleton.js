import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** One block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = radii.control }) {
  const { colors } = useTheme();
  const blockStyle = { width, height, borderRadius: radius, backgroundColor: colors.track };
  return <Animated.View style={[blockStyle, !useReducedMotion() && PULSE_STYLE]} />;
}

/** Groups skeleton blocks into one element that screen readers announce as loading. */
export function SkeletonGroup({ style, children }) {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading" style={style}>
      {children}
    </Column>
  );
}

export function SkeletonList({ rowCount = 4 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={40} height={40} />
            <Column gap="sm" isFlexible>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

import { listVisibleNodes } from '@daystone/domain/partnerMap';
import { getNodeFrame, getParentOffset, MAP_CENTER } from '@daystone/domain/partnerMapLayout';
import { memoize } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { makeMutable, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccountState } from '../../hooks/useAccount';
import { useMapGesture } from '../../hooks/useMapGesture';
import { useMapViewport } from '../../hooks/useMapViewport';
import { selectUser } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { DotGrid } from './DotGrid';
import { MapConnectors } from './MapConnectors';
import { MapItems } from './MapItems';
import { TouchHighlight } from './TouchHighlight';

/** Returns `getOffset(node)`: one shared value per item, with its position relative to its parent. */
function createOffsetCache() {
  return memoize((node) => makeMutable(getParentOffset(node)), { getCacheKey: ({ id }) => id });
}

/** A frame is copied to the UI thread, so it must not refer to its node, which is cyclic. */
function buildFrame(node, offset) {
  const { id, parent } = node;
  return {
    ...getNodeFrame(node),
    id,
    parentId: parent?.id,
    offset,
    storedOffset: getParentOffset(node),
  };
}

function MapScene({ roots, canvasSize, onMove, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const displayName = useAccountState((state) => selectUser(state).displayName);
  const [getOffset] = useState(createOffsetCache);
  const nodes = listVisibleNodes(roots);
  const frames = nodes.map((node) => buildFrame(node, getOffset(node)));

  function moveNode(nodeId, delta) {
    const node = nodes.find(({ id }) => id === nodeId);
    if (node) onMove(node, delta);
  }

  function selectNode(nodeId) {
    onSelect(nodes.find(({ id }) => id === nodeId));
  }

  const { viewport, saveViewport, fitToScreen } = useMapViewport({ frames, canvasSize });
  const { gesture, drag } = useMapGesture({
    frames,
    canvasSize,
    viewport,
    onMove: moveNode,
    onSelect: selectNode,
    onViewportChange: saveViewport,
  });
  const originStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.canvas}>
          <DotGrid viewport={viewport} canvasSize={canvasSize} />
          <Animated.View style={[styles.origin, originStyle]}>
            <MapConnectors nodes={roots} getOffset={getOffset} />
            <View style={styles.center}>
              <Avatar name={displayName} size={MAP_CENTER.width} />
            </View>
            <TouchHighlight drag={drag} />
            <MapItems nodes={roots} getOffset={getOffset} onSelect={selectNode} />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        label="Fit to screen"
        icon="scan-outline"
        variant="surface"
        onPress={fitToScreen}
        style={[styles.fitButton, { bottom: insets.bottom + spacing.lg }]}
      />
    </>
  );
}

/** Calls `onMove(node, delta)` when a drag ends, and `onSelect(node)` on a tap or long press. */
export function MapCanvas(sceneProps) {
  const styles = useStyles();
  const [canvasSize, setCanvasSize] = useState(null);

  return (
    <View
      testID="map-canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
    >
      {canvasSize && <MapScene canvasSize={canvasSize} {...sceneProps} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, overflow: 'hidden' },
  origin: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  center: { position: 'absolute', left: -MAP_CENTER.width / 2, top: -MAP_CENTER.height / 2 },
  fitButton: {
    position: 'absolute',
    left: spacing.base,
    boxShadow: `0 2px 8px ${colors.shadowStrong}`,
  },
}));

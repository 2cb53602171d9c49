import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { centerViewport, fitViewport, isFrameInView } from '../components/partnerMap/viewport';
import { saveMapViewport, selectMapViewport } from '../store/partnerMap';
import { durationsMs } from '../styles/layout';
import { useAccount } from './useAccount';

function getPlacementKey({ id, parentId }) {
  return `${parentId}/${id}`;
}

/**
 * Holds the canvas's pan and zoom, which it restores on the next visit. It pans to an item that is
 * added, expanded or moved to another category outside the view.
 */
export function useMapViewport({ frames, canvasSize }) {
  const account = useAccount();
  // Read once and not subscribed to, so that saving it renders nothing.
  const [initialViewport] = useState(
    () => selectMapViewport(account.store.getState()) ?? fitViewport(frames, canvasSize),
  );
  const viewport = useSharedValue(initialViewport);
  const previousFramesRef = useRef(frames);

  function saveViewport(value) {
    saveMapViewport(account, value);
  }

  function animateViewport(value) {
    viewport.set(withTiming(value, { duration: durationsMs.slow }));
    saveViewport(value);
  }

  const revealFrame = useEffectEvent((frame) => {
    if (isFrameInView(frame, viewport.get(), canvasSize)) return;
    animateViewport(centerViewport(frame, viewport.get().scale));
  });

  // Until the user moves the map, it stays fitted to a window that changes width.
  const refitUnlessMoved = useEffectEvent(() => {
    if (!selectMapViewport(account.store.getState())) viewport.set(fitViewport(frames, canvasSize));
  });

  useEffect(() => refitUnlessMoved(), [canvasSize.width]);

  useEffect(() => {
    const previousKeys = new Set(previousFramesRef.current.map(getPlacementKey));
    const newFrame = frames.find((frame) => !previousKeys.has(getPlacementKey(frame)));
    previousFramesRef.current = frames;
    if (newFrame) revealFrame(newFrame);
  }, [frames]);

  return {
    viewport,
    saveViewport,
    fitToScreen: () => animateViewport(fitViewport(frames, canvasSize)),
  };
}

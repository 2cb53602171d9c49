import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findFrameAt, zoomViewport } from '../components/partnerMap/viewport';

const PAN_ACTIVATION_DISTANCE = 8;
const LONG_PRESS_DURATION_MS = 450;

/**
 * Returns the canvas's one gesture, and `drag`: the touched item's frame with its `delta`, or null.
 * Items have no gestures of their own, because Android does not deliver touches to a view outside
 * its parent's bounds. The gesture tests `frames` on the UI thread instead.
 */
export function useMapGesture({
  frames,
  canvasSize,
  viewport,
  onMove,
  onSelect,
  onViewportChange,
}) {
  const drag = useSharedValue(null);

  const setDragDelta = (delta) => {
    'worklet';
    const { id } = drag.get();
    // A sync can remove the item during the drag.
    const frame = frames.find((other) => other.id === id);
    frame?.offset.set({ x: frame.storedOffset.x + delta.x, y: frame.storedOffset.y + delta.y });
    drag.set({ ...drag.get(), delta });
  };

  const cancelDrag = () => {
    'worklet';
    if (drag.get()) setDragDelta({ x: 0, y: 0 });
    drag.set(null);
  };

  const selectItem = (event) => {
    'worklet';
    const frame = findFrameAt(frames, event, viewport.get(), canvasSize);
    if (frame) scheduleOnRN(onSelect, frame.id);
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      'worklet';
      const frame = findFrameAt(frames, event, viewport.get(), canvasSize);
      if (!frame) return;
      const { id, x, y, width, height } = frame;
      drag.set({
        id,
        x,
        y,
        width,
        height,
        start: { x: event.x, y: event.y },
        delta: { x: 0, y: 0 },
      });
    })
    .onChange((event) => {
      'worklet';
      if (event.numberOfPointers > 1) cancelDrag();
      const { x, y, scale } = viewport.get();
      const start = drag.get()?.start;
      // `translationX` omits the activation distance, so a drag is measured from the first touch.
      if (start) setDragDelta({ x: (event.x - start.x) / scale, y: (event.y - start.y) / scale });
      else viewport.set({ x: x + event.changeX, y: y + event.changeY, scale });
    })
    .onEnd((event, isCompleted) => {
      'worklet';
      if (!isCompleted) cancelDrag();
      if (drag.get()) scheduleOnRN(onMove, drag.get().id, drag.get().delta);
      scheduleOnRN(onViewportChange, viewport.get());
    })
    .onFinalize(() => {
      'worklet';
      drag.set(null);
    });

  const pinch = Gesture.Pinch()
    .onStart(cancelDrag)
    .onChange(({ focalX, focalY, scaleChange }) => {
      'worklet';
      viewport.set(zoomViewport(viewport.get(), { x: focalX, y: focalY }, scaleChange, canvasSize));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onViewportChange, viewport.get());
    });

  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart(selectItem);
  const tap = Gesture.Tap().onStart(selectItem);

  return { drag, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap) };
}

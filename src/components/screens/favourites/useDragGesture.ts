import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface DragGesture {
  /** True while a finger is on the list. */
  isTouching: SharedValue<boolean>;
  /** False during a drag: on Android, dragging a row down would also pull the refresh control. */
  canPullToRefresh: boolean;
  listProps: { panGesture: PanGesture; onDragStart: () => void; onDragEnd: () => void };
}

/**
 * Returns a pan gesture that activates only during a drag. On Android, the reorderable list's
 * default gesture would also capture a pull to refresh.
 */
export function useDragGesture(): DragGesture {
  const isTouching = useSharedValue(false);
  const isDragging = useSharedValue(false);
  const [canPullToRefresh, setCanPullToRefresh] = useState(true);

  const panGesture = useMemo(() => {
    const endTouch = () => {
      'worklet';
      isTouching.set(false);
    };
    return Gesture.Pan()
      .manualActivation(true)
      .onTouchesDown(() => {
        'worklet';
        isTouching.set(true);
      })
      .onTouchesMove((_event, gestureState) => {
        'worklet';
        if (isDragging.get()) gestureState.activate();
      })
      .onTouchesUp(endTouch)
      .onTouchesCancelled(endTouch);
  }, [isDragging, isTouching]);

  const onDragStart = () => {
    'worklet';
    isDragging.set(true);
    scheduleOnRN(setCanPullToRefresh, false);
  };
  const onDragEnd = () => {
    'worklet';
    isDragging.set(false);
    scheduleOnRN(setCanPullToRefresh, true);
  };

  return { isTouching, canPullToRefresh, listProps: { panGesture, onDragStart, onDragEnd } };
}

import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface DragGesture {
  /** True while a finger is on the list. */
  isTouching: SharedValue<boolean>;
  isDragging: boolean;
  listProps: { panGesture: PanGesture; onDragStart: () => void; onDragEnd: () => void };
}

/**
 * Returns a pan gesture that activates only during a drag. On Android, the reorderable list's
 * default gesture would also capture a pull to refresh.
 */
export function useDragGesture(): DragGesture {
  const isTouching = useSharedValue(false);
  const canActivatePan = useSharedValue(false);
  const [isDragging, setIsDragging] = useState(false);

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
        if (canActivatePan.get()) gestureState.activate();
      })
      .onTouchesUp(endTouch)
      .onTouchesCancelled(endTouch);
  }, [canActivatePan, isTouching]);

  const onDragStart = () => {
    'worklet';
    canActivatePan.set(true);
    scheduleOnRN(setIsDragging, true);
  };
  const onDragEnd = () => {
    'worklet';
    canActivatePan.set(false);
    scheduleOnRN(setIsDragging, false);
  };

  return { isTouching, isDragging, listProps: { panGesture, onDragStart, onDragEnd } };
}

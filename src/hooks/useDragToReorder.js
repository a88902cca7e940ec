import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const EDGE_DP = 170;
const EDGE_SCROLL_DP_PER_MS = 0.5;

/**
 * Drag to reorder rows of one height in the scroll view at `scrollRef`, which scrolls while the
 * finger is near the top or the foot of the screen. It all runs on the UI thread until the drop.
 */
export function useDragToReorder({ ids, rowHeight, scrollRef, onMove }) {
  const windowHeight = useWindowDimensions().height;
  const scrollY = useScrollOffset(scrollRef);
  const order = useSharedValue(ids);
  const drag = useSharedValue(null);
  useEffect(() => order.set(ids), [ids, order]);

  function follow(changes) {
    'worklet';
    const next = { ...drag.get(), ...changes };
    const travel = next.translationY + scrollY.get() - next.startScrollY;
    const top = Math.max(0, Math.min(next.from * rowHeight + travel, (ids.length - 1) * rowHeight));
    const to = Math.round(top / rowHeight);
    drag.set({ ...next, top, to });

    if (order.get()[to] === next.id) return;
    const others = ids.filter((id) => id !== next.id);
    order.set([...others.slice(0, to), next.id, ...others.slice(to)]);
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!drag.get()) return;
    const { absoluteY, translationY } = drag.get();
    const goesUp = absoluteY < EDGE_DP && translationY < 0;
    const goesDown = absoluteY > windowHeight - EDGE_DP && translationY > 0;
    if (!goesUp && !goesDown) return;

    const step = EDGE_SCROLL_DP_PER_MS * (timeSincePreviousFrame ?? 0);
    scrollTo(scrollRef, 0, scrollY.get() + (goesUp ? -step : step), false);
    follow({});
  }, false);

  function onLift() {
    edgeScroll.setActive(true);
  }

  function onDrop(from, to) {
    edgeScroll.setActive(false);
    onMove(from, to);
  }

  const gestureFor = (id) =>
    Gesture.Pan()
      .withTestId(`drag-${ids.indexOf(id) + 1}`)
      // Sooner than the scroll view would take the touch.
      .minDistance(1)
      .onStart(({ translationY, absoluteY }) => {
        follow({ id, from: ids.indexOf(id), startScrollY: scrollY.get(), translationY, absoluteY });
        scheduleOnRN(onLift);
      })
      .onUpdate(({ translationY, absoluteY }) => follow({ translationY, absoluteY }))
      .onEnd(() => {
        scheduleOnRN(onDrop, drag.get().from, drag.get().to);
        drag.set(null);
      });

  return { order, drag, gestureFor };
}

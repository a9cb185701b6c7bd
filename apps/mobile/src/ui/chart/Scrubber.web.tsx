import { type KeyboardEvent, type PointerEvent, type ReactNode, useEffect, useRef } from 'react';
import { radius } from '../theme/tokens';
import { HOLD_MS, type ScrubberProps } from './scrubbing';

/** A mouse scrubs as it hovers, the arrow keys step, and a finger taps or holds. A swipe is the pager's. */
export function Scrubber(props: ScrubberProps): ReactNode {
  const { summary, reading, index, count, isRtl, onPoint, onStep, onLeave } = props;
  const surface = useRef<HTMLDivElement>(null);
  const hold = useRef({ timer: 0, isHeld: false });

  useEffect(() => {
    // React's own touch listeners are passive, and cannot stop the page from scrolling.
    const keepStill = (event: TouchEvent): void => {
      if (hold.current.isHeld && event.cancelable) event.preventDefault();
    };
    const element = surface.current;
    element?.addEventListener('touchmove', keepStill, { passive: false });
    return () => element?.removeEventListener('touchmove', keepStill);
  }, []);

  const onPointerDown = ({ nativeEvent: { offsetX } }: PointerEvent): void => {
    hold.current.timer = window.setTimeout(() => {
      hold.current.isHeld = true;
      onPoint(offsetX);
    }, HOLD_MS);
  };
  const onPointerMove = ({ pointerType, nativeEvent }: PointerEvent): void => {
    if (pointerType !== 'touch' || hold.current.isHeld) onPoint(nativeEvent.offsetX);
  };
  const release = (): void => {
    clearTimeout(hold.current.timer);
    hold.current.isHeld = false;
    onLeave();
  };
  const onKeyDown = (event: KeyboardEvent): void => {
    const right = isRtl ? -1 : 1;
    const steps = {
      ArrowRight: right,
      ArrowLeft: -right,
      ArrowUp: 1,
      ArrowDown: -1,
      Home: -count,
      End: count,
    }[event.key];
    if (steps === undefined) return;
    event.preventDefault();
    event.stopPropagation();
    onStep(steps);
  };

  return (
    <div
      ref={surface}
      role="slider"
      tabIndex={0}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={Math.max(0, count - 1)}
      aria-valuenow={index}
      aria-valuetext={reading}
      onPointerDown={onPointerDown}
      onPointerMove={onPointerMove}
      onPointerUp={({ nativeEvent }) => {
        onPoint(nativeEvent.offsetX);
        release();
      }}
      onPointerLeave={release}
      onBlur={release}
      onKeyDown={onKeyDown}
      onContextMenu={(event) => event.preventDefault()}
      style={{ position: 'absolute', inset: 0, borderRadius: radius.sm, userSelect: 'none' }}
    />
  );
}

import { useEffect, useEffectEvent } from 'react';

/** Tells `onPosition` where the car is now and after each report, with no render. */
export function useCarPositions(car, onPosition) {
  const subscribe = car?.subscribe;
  const report = useEffectEvent(() => onPosition(car?.getPosition() ?? null));

  useEffect(() => {
    if (!subscribe) return;
    report();
    return subscribe(() => report());
  }, [subscribe]);
}

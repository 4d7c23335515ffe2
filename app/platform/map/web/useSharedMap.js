import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';

// Starting MapLibre holds the main thread, which the sheet may need first.
const LONGEST_YIELD_MS = 1500;

// One map serves every screen: it moves into the frame that asked last, tiles and all.
const claims = [];
const listeners = new Set();
let engine = null;
let loading = false;

function handOver() {
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function load(town) {
  if (engine || loading) return;
  loading = true;
  try {
    const { createEngine } = await import('./engine');
    engine = await createEngine(town);
    handOver();
  } catch (error) {
    // No WebGL, or no network for the chunk: the ground stays plain, and the next screen tries again.
    console.warn('The map cannot be shown.', error);
  }
  loading = false;
}

/** The map's engine while it is this caller's turn to show it, else null. */
export function useSharedMap(town, active, yields) {
  const [claim] = useState(() => ({}));

  useLayoutEffect(() => {
    if (!active) return;
    claims.push(claim);
    handOver();
    return () => {
      claims.splice(claims.indexOf(claim), 1);
      handOver();
    };
  }, [claim, active]);

  useEffect(() => {
    if (!active) return undefined;
    const timer = setTimeout(() => load(town), yields ? LONGEST_YIELD_MS : 0);
    return () => clearTimeout(timer);
  }, [town, active, yields]);

  return useSyncExternalStore(subscribe, () => (claims.at(-1) === claim ? engine : null));
}

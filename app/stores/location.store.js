import { createRiderStore } from './riderStore';

/**
 * `status` is locating, slow, denied or found. `fix` outlives a restart, so the map opens where the
 * rider last was, also offline. `demoFix` stands in for the phone's own position in the demo.
 */
export const useLocationStore = createRiderStore(
  'location',
  { status: 'locating', fix: null, demoFix: null },
  { partialize: ({ fix, demoFix }) => ({ fix, demoFix }) },
);

export const useRiderPosition = () => useLocationStore(({ fix, demoFix }) => demoFix ?? fix);

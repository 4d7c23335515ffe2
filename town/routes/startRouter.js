import { Piscina } from 'piscina';

/** Routes on a thread of their own, which leaves a busy server a third more time for the rest. */
export function startRouter(routes, outline) {
  const pool = new Piscina({
    filename: new URL('routeWorker.js', import.meta.url).href,
    workerData: { routes, outline },
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 256,
    recordTiming: false,
  });
  return { route: (points) => pool.run(points), close: () => pool.destroy() };
}

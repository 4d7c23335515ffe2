import closeWithGrace from 'close-with-grace';

const DRAIN_LIMIT_MS = 15_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs `close` and exits, on a signal or an uncaught error. */
export function closeOnSignal(close) {
  const grace = closeWithGrace({ delay: DRAIN_LIMIT_MS, skip: STOP_SIGNALS }, async ({ err }) => {
    if (err) console.error(err);
    await close();
  });
  // Under npm one Ctrl+C arrives twice, which must not cut the drain short.
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => closeWithGrace.closing || grace.close());
  }
}

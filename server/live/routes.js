import websocket from '@fastify/websocket';
import { sessionIsLive } from '../accounts/authenticate.js';
import { answerChatFrame } from '../chat/frames.js';
import { isoTime, MINUTE } from '../time.js';
import { CLOSE, sendFrame } from './LiveHub.js';

const MAX_FRAME_BYTES = 32 * 1024;
const CLOSE_TIMEOUT_MS = 2000;

function parseFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}

function serveSocket(ctx, socket, session) {
  let windowEndsAt = 0;
  let frames = 0;
  // Closing makes the app reconnect and resend, where a rejection would fail its message for good.
  const fail = (err) => {
    ctx.log.error({ err }, 'a frame could not be handled');
    socket.close(CLOSE.failed);
  };

  ctx.live.add(socket, session);
  // The session may have ended during the handshake, before the hub knew of this socket.
  let queue = sessionIsLive(ctx, session).then(
    (live) => live || socket.close(CLOSE.sessionOver),
    fail,
  );

  async function answerChat(data) {
    if (socket.readyState === socket.OPEN)
      sendFrame(socket, ...(await answerChatFrame(ctx, session, data)));
  }

  socket.on('message', (bytes) => {
    const now = ctx.now();
    if (now >= windowEndsAt) [windowEndsAt, frames] = [now + MINUTE, 0];
    if (++frames > ctx.settings.rateLimitPerMin) return socket.close(CLOSE.overLimit);
    const { type, data } = parseFrame(bytes);
    if (type === 'ping') sendFrame(socket, 'pong', { at: isoTime(now) });
    // One at a time, so that messages are stored in the order they were written.
    if (type === 'chat.send') queue = queue.then(() => answerChat(data)).catch(fail);
  });
}

/** Node hands over the connection of any upgrade request, so one that got a plain answer is ours to end. */
export function endRefusedUpgrade({ raw }, reply, done) {
  if (raw.upgrade) raw.socket.destroySoon();
  done();
}

export async function liveRoutes(app, ctx) {
  // In a scope of its own, the plugin's hooks stay off the other routes.
  await app.register(async (scope) => {
    await scope.register(websocket, {
      options: {
        maxPayload: MAX_FRAME_BYTES,
        closeTimeout: CLOSE_TIMEOUT_MS,
        clientTracking: false,
        // The other subprotocol is the token, which must not be echoed.
        handleProtocols: (offered) => offered.has('bearer') && 'bearer',
      },
      errorHandler: (error, socket) => socket.terminate(),
      preClose: async () => ctx.live.closeAll(),
    });
    scope.get('/v1/live', { websocket: true }, (socket, { session }) =>
      serveSocket(ctx, socket, session),
    );
  });
}

import { expect } from '@playwright/test';

const isApi = ({ pathname }) => pathname.startsWith('/v1/') || pathname === '/health';

/**
 * Stands between one page and the API. The app's own files always load, as they do on a phone.
 * A `request` is a method and a pattern for the address, such as 'POST /cancel' or 'PATCH'.
 */
export async function controlNetwork(page) {
  const sockets = new Set();
  let faults = [];
  let socketState = 'open';

  await page.route(isApi, (route) => {
    const [method, url] = [route.request().method(), new URL(route.request().url())];
    const fault = faults.findLast(({ matches }) => matches(method, url));
    return fault ? fault.apply(route) : route.continue();
  });

  await page.routeWebSocket(isApi, (phone) => {
    if (socketState === 'cut') return phone.close();
    const server = phone.connectToServer();
    const socket = { isDeaf: socketState === 'deaf', isHeard: false, ends: [phone, server] };
    sockets.add(socket);
    server.onMessage((frame) => {
      socket.isHeard = true;
      if (!socket.isDeaf) phone.send(frame);
    });
  });

  function addFault(request, apply) {
    const [wantedMethod, pattern = ''] = request.split(' ');
    const matches = (method, { pathname, search }) =>
      ['*', method].includes(wantedMethod) && decodeURI(pathname + search).match(pattern);
    faults.push({ matches, apply });
  }

  /** `caught` gives the first such request, and `release()` lets those that are held go on. */
  function hold(request, prepare) {
    let held = [];
    let noteCaught;
    const caught = new Promise((resolve) => (noteCaught = resolve));
    addFault(request, async (route) => {
      const finish = await prepare(route);
      if (!held) return finish();
      held.push(finish);
      return noteCaught(route.request());
    });
    function release() {
      const waiting = held;
      held = null;
      return Promise.all(waiting.map((finish) => finish()));
    }
    return { caught, release };
  }

  async function cutSocket() {
    socketState = 'cut';
    await Promise.all([...sockets].flatMap(({ ends }) => ends.map((end) => end.close())));
    sockets.clear();
  }

  const dropRequests = (request) => addFault(request, (route) => route.abort());

  function cut() {
    dropRequests('*');
    return cutSocket();
  }

  /** Cuts the network while the request that `act` causes is under way. `lost` is request or reply. */
  async function cutDuring(request, lost, act) {
    const caught = new Promise((resolve) => addFault(request, resolve));
    await act();
    const route = await caught;
    // Once the app's own check has failed, no answer that could tell it the outcome is on its way.
    const isCheck = (failed) => failed.url().includes('active=true');
    await Promise.all([page.waitForEvent('requestfailed', isCheck), cut()]);
    if (lost === 'reply') await route.fetch();
    await route.abort();
  }

  return {
    cut,
    cutDuring,
    letThrough: (request) => addFault(request, (route) => route.continue()),
    dropRequests,
    cutSocket,
    openSocket: () => (socketState = 'open'),
    untilSocketOpens: () =>
      expect.poll(() => [...sockets].some(({ isHeard }) => isHeard)).toBe(true),
    /** The server acts, and its answer never arrives. */
    dropReplies: (request) => addFault(request, (route) => route.fetch().then(() => route.abort())),
    holdRequests: (request) => hold(request, (route) => () => route.continue()),
    holdReplies: (request) =>
      hold(request, async (route) => {
        const response = await route.fetch();
        return () => route.fulfill({ response });
      }),
    /** Sockets stay open and carry what the app sends, but never again bring anything back. */
    deafenSocket() {
      socketState = 'deaf';
      sockets.forEach((socket) => (socket.isDeaf = true));
    },
    /** Ends every fault but those of held requests and deaf sockets. The browser is not told. */
    restore() {
      faults = [];
      socketState = 'open';
    },
  };
}

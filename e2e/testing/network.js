const isApi = ({ pathname }) => pathname.startsWith('/v1/');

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
    const socket = { isDeaf: socketState === 'deaf', ends: [phone, server] };
    sockets.add(socket);
    server.onMessage((frame) => socket.isDeaf || phone.send(frame));
  });

  function addFault(request, apply) {
    const [wantedMethod, pattern = ''] = request.split(' ');
    const matches = (method, { pathname, search }) =>
      ['*', method].includes(wantedMethod) && decodeURI(pathname + search).match(pattern);
    faults.push({ matches, apply });
  }

  /** Gives a promise of the first such request being `caught`, and a way to `release` them all. */
  function hold(request, prepare) {
    let noteCaught, release;
    const caught = new Promise((resolve) => (noteCaught = resolve));
    const released = new Promise((resolve) => (release = resolve));
    addFault(request, async (route) => {
      const finish = await prepare(route);
      noteCaught();
      await released;
      await finish();
    });
    return { caught, release };
  }

  async function cutSocket() {
    socketState = 'cut';
    await Promise.all([...sockets].flatMap(({ ends }) => ends.map((end) => end.close())));
    sockets.clear();
  }

  const dropRequests = (request) => addFault(request, (route) => route.abort());

  return {
    dropRequests,
    cutSocket,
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
    cut() {
      dropRequests('*');
      return cutSocket();
    },
    /** Ends every fault but those of held requests and deaf sockets. The browser is not told. */
    restore() {
      faults = [];
      socketState = 'open';
    },
  };
}

// A browser cannot set a handshake header, so the token travels as a subprotocol.
export const openSocket = (url, token) => new WebSocket(url, ['bearer', token]);

import { normalizeIP } from '@fastify/rate-limit';

// Some proxies forward `192.0.2.1:50123` or `[2001:db8::1]:50123`, and each connection has a new port.
const WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

/** What the limits on one address count by. An IPv6 network counts as one. */
export const clientAddress = ({ ip }) => normalizeIP(ip?.replace(WITH_PORT, '$1$2'));

function parse(url) {
  try {
    const { protocol, origin, pathname } = new URL(url);
    return { protocol, origin, pathname, isWeb: protocol === 'https:' || protocol === 'http:' };
  } catch {
    return { isWeb: false };
  }
}

/**
 * What the hosted `form` may do with a request for `url`: load it, end (`return`) or `refuse`. The
 * rider sees no address bar, so the page itself must stay the provider's.
 */
export function judgeNavigation({ url, isTopFrame = true }, form) {
  if (url === 'about:blank') return 'load';
  const target = parse(url);
  if (!target.isWeb) return 'refuse';

  const end = parse(form.returnUrl);
  if (target.origin === end.origin && target.pathname === end.pathname) return 'return';
  if (target.origin === parse(form.url).origin) return 'load';
  // The provider may frame the bank's own confirmation page.
  return !isTopFrame && target.protocol === 'https:' ? 'load' : 'refuse';
}

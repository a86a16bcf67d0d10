// Whatever the server sends off its own machine goes by TLS.

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);

export const isSafeHttp = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' || isLoopback(hostname);

/** An address that states its own `sslmode` is left as it is. */
export function withDatabaseTls(address: string): string {
  const url = new URL(address);
  const host = url.searchParams.get('host') || decodeURIComponent(url.hostname);
  const local = host === '' || host.startsWith('/') || isLoopback(host);
  if (local || url.searchParams.get('sslmode')) return address;
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

export function withMailTls(address: string): string {
  const url = new URL(address);
  // A relay on this machine rarely has a certificate for "localhost".
  url.searchParams.set(isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  return url.href;
}

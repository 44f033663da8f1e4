/** The server that serves the page also serves the API. */
export function getApiOrigin(): string {
  return window.location.origin;
}

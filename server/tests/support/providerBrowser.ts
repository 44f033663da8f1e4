/** Follows a platform sign-in as a browser would, through the local provider's login page. */
export async function submitProviderLogin(startUrl: string, loginFields: Record<string, string>) {
  const cookies = new Map<string, string>();

  async function sendRequest(url: string, body?: URLSearchParams) {
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { method: body ? 'POST' : 'GET', body, headers, redirect: 'manual' });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    return { location: response.headers.get('location'), html: await response.text() };
  }

  const authorization = await sendRequest(startUrl);
  const loginPage = await sendRequest(authorization.location);
  const resumption = await sendRequest(loginPage.location, new URLSearchParams(loginFields));
  const { location, html } = await sendRequest(resumption.location);

  // Google answers with a redirect, and Apple with a form that posts itself.
  const callbackUrl = new URL(location ?? /action="([^"]+)"/.exec(html)[1]);
  const inputs = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [name, value]);
  const fields = location ? callbackUrl.searchParams : new URLSearchParams(inputs);

  return {
    /** The provider's response. A test may change it before sending it. */
    fields,
    /** Returns the URL to which the server redirects. */
    sendCallback: async () =>
      new URL((await sendRequest(callbackUrl.href, location ? undefined : fields)).location),
  };
}

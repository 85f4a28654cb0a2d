import type { AppDriver } from './app-driver';

/** Matches the path of an API request, without `/v1` and the query. */
function matchApiPath(app: AppDriver, pathPattern: RegExp): (url: URL) => boolean {
  return ({ origin, pathname }) =>
    origin === app.serverUrl &&
    pathname.startsWith('/v1/') &&
    pathPattern.test(pathname.slice('/v1'.length));
}

/** Leaves matching requests unanswered, so that a screen stays in its loading state. */
export async function stallRequests(app: AppDriver, pathPattern: RegExp): Promise<void> {
  await app.page.route(matchApiPath(app, pathPattern), () => {});
}

/** Answers matching requests with status 500. */
export async function failRequests(app: AppDriver, pathPattern: RegExp): Promise<void> {
  await app.page.route(matchApiPath(app, pathPattern), (route) => route.fulfill({ status: 500 }));
}

/** Stalls matching requests until the returned function is called, and then fails them. */
export async function deferRequestFailure(
  app: AppDriver,
  pathPattern: RegExp,
): Promise<() => void> {
  let triggerFailure!: () => void;
  const trigger = new Promise<void>((resolve) => (triggerFailure = resolve));
  await app.page.route(matchApiPath(app, pathPattern), async (route) => {
    await trigger;
    await route.fulfill({ status: 500 });
  });
  return triggerFailure;
}

/** Makes the API unreachable. Unlike airplane mode, this lets the preview itself reload. */
export async function disconnectServer(app: AppDriver): Promise<void> {
  await app.page.route(matchApiPath(app, /./), (route) => route.abort('internetdisconnected'));
}

/** Removes the request interception of the functions above. */
export async function restoreRequests(app: AppDriver): Promise<void> {
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
}

export async function setAirplaneMode(app: AppDriver, isEnabled: boolean): Promise<void> {
  await app.page.context().setOffline(isEnabled);
  // The headless shell omits this event, and NetInfo listens to no other.
  await app.page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

/** Matches `scheme` in app.config.ts. */
export const APP_LINK_PREFIX = 'areesh://';

/** Follows a link within the running app, which is much quicker than loading it afresh. */
export const visit = (page, path) =>
  page.evaluate((to) => {
    history.pushState({}, "", to);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);

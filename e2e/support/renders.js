/** For `prepare`: React reports each commit to its developer tools, also in a release build. */
export const countCommits = (page) =>
  page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });

export const commitsDuring = async (page, action) => {
  const read = () => page.evaluate(() => window.commitCount);
  const before = await read();
  await action();
  return (await read()) - before;
};

/** The test ids of those elements that React rendered again: it hands each a new props object. */
export const renderedDuring = async (locator, action) => {
  const changed = () =>
    locator.evaluateAll((elements) =>
      elements.flatMap((element) => {
        const props = element[Object.keys(element).find((key) => key.startsWith("__reactProps"))];
        const isSame = element.propsLastSeen === props;
        element.propsLastSeen = props;
        return isSame ? [] : [element.dataset.testid];
      }),
    );
  await changed();
  await action();
  return changed();
};

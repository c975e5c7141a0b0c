/**
 * Runs in the page. Through React DevTools' hook, it appends the id of each event row that
 * renders to `globalThis.renderedEventIds`.
 */
function installRenderLog() {
  const PERFORMED_WORK_FLAG = 1;
  globalThis.renderedEventIds = [];

  function visitFiber(fiber) {
    // eslint-disable-next-line no-bitwise -- React keeps a fiber's flags in a bit field.
    const hasRendered = (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
    if (hasRendered && fiber.type?.name === 'EventRowContent') {
      globalThis.renderedEventIds.push(fiber.memoizedProps.eventId);
    }
    // React reuses the children of a subtree that it skipped.
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child);
      }
    }
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
    onCommitFiberUnmount() {},
  };
}

const enableRenderLog = page => page.addInitScript(installRenderLog);

/** Returns the ids of the rows that rendered since the last call. */
const drainRenderLog = page =>
  page.evaluate(() => globalThis.renderedEventIds.splice(0));

module.exports = { drainRenderLog, enableRenderLog };

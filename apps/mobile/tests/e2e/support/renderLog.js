/** Runs in the page. React reports each commit to this hook, in production builds too. */
function installDevToolsHook() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderedNames = new Set();

  /** Ignores the dev entry's components, which are outside App. */
  function recordRenders(fiber, isParentInApp) {
    const name = fiber.type?.displayName ?? fiber.type?.name;
    const isInApp = isParentInApp || name === 'App';
    if (isInApp && fiber.flags & PERFORMED_WORK_FLAG) {
      window.renderedNames.add(name ?? 'Anonymous');
      return;
    }
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) recordRenders(child, isInApp);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => recordRenders(root.current, false),
  };
}

/**
 * Call this before the launch. Resolves to `listRendersDuring(action)`, which resolves to the names
 * of the outermost components that rendered while `action` ran.
 */
export async function installRenderLog(page) {
  await page.addInitScript(installDevToolsHook);

  return async function listRendersDuring(action) {
    await page.waitForLoadState('networkidle');
    await page.evaluate(() => window.renderedNames.clear());
    await action();
    return page.evaluate(() => [...window.renderedNames].sort());
  };
}

declare global {
  /** The name of each component that has rendered, once per render. */
  var renderedComponentNames: string[];
  /** `performance.now()` at the most recent commit. */
  var lastCommitTime: number;
}

/**
 * Records renders through React's DevTools hook, so it must run before the renderer loads.
 * It refers to nothing outside itself, because the benchmark also serializes it into a page.
 */
export function installRenderRecorder() {
  const PERFORMED_WORK_FLAG = 1;
  globalThis.renderedComponentNames = [];

  const visitFiber = (fiber: any) => {
    if (fiber.flags & PERFORMED_WORK_FLAG && typeof fiber.type !== "string") {
      globalThis.renderedComponentNames.push(fiber.type?.displayName ?? fiber.type?.name ?? "");
    }
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
  };

  Object.assign(globalThis, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId: number, root: any) => {
        globalThis.lastCommitTime = performance.now();
        visitFiber(root.current);
      },
    },
  });
}

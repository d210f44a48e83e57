/** The fields of a React fiber that React DevTools reads to tell which components rendered. */
interface Fiber {
  type: unknown;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** React's `PerformedWork` flag. */
const HAS_RENDERED_FLAG = 1;

let commits: string[][] | null = null;

function listRenderedComponents(fiber: Fiber): string[] {
  const hasRendered = (fiber.flags & HAS_RENDERED_FLAG) !== 0;
  const names = hasRendered && typeof fiber.type === 'function' ? [fiber.type.name] : [];
  if (fiber.child === fiber.alternate?.child) return names;
  for (let { child } = fiber; child !== null; child = child.sibling) {
    names.push(...listRenderedComponents(child));
  }
  return names;
}

// A renderer reads this global when it loads, so a setup file imports this module first.
Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
      commits?.push(listRenderedComponents(root.current));
    },
  },
});

/** Returns the names of the components that rendered, for each commit during `runSteps`. */
export function recordRenders(runSteps: () => void): string[][] {
  const recordedCommits: string[][] = [];
  commits = recordedCommits;
  runSteps();
  commits = null;
  return recordedCommits;
}

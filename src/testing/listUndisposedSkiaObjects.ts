import { Skia } from '@shopify/react-native-skia';

interface SkiaObject {
  __typename__: string;
  dispose(): void;
}

// A surface or recorder owns its canvas, and rectangles hold no native memory.
const UNOWNED_TYPE_NAMES = ['Canvas', 'Rect', 'RRect'];

function listMethodNames(target: object): string[] {
  return Object.entries(Object.getOwnPropertyDescriptors(target))
    .filter(([, { value }]) => typeof value === 'function')
    .map(([name]) => name)
    .filter(name => name !== 'constructor');
}

/**
 * Resolves the type name of each Skia object that `run` creates and does not dispose. It calls
 * `run` twice and counts the second call, so that shaders and surfaces are already cached.
 */
export async function listUndisposedSkiaObjects(
  run: () => unknown,
): Promise<string[]> {
  const liveObjects = new Set<SkiaObject>();
  const observedTargets = new Set<object>([Object.prototype]);
  const restoreFunctions: (() => void)[] = [];

  function trackResult(result: SkiaObject | undefined): void {
    if (result?.dispose && !UNOWNED_TYPE_NAMES.includes(result.__typename__)) {
      liveObjects.add(result);
      observeMethods(Object.getPrototypeOf(result));
    }
  }

  function observeMethods(target: object): void {
    if (observedTargets.has(target)) {
      return;
    }
    observedTargets.add(target);
    observeMethods(Object.getPrototypeOf(target));
    for (const name of listMethodNames(target)) {
      const method = Reflect.get(target, name);
      restoreFunctions.push(() => Reflect.set(target, name, method));
      Reflect.set(
        target,
        name,
        function (this: SkiaObject, ...args: unknown[]) {
          const result = method.apply(this, args);
          if (result !== this) {
            trackResult(result);
          }
          if (name === 'dispose') {
            liveObjects.delete(this);
          }
          return result;
        },
      );
    }
  }

  observeMethods(Skia);
  Object.values(Skia)
    .filter(member => typeof member === 'object')
    .forEach(factory => observeMethods(Object.getPrototypeOf(factory)));
  // Observes the methods of surfaces, because the shared one may already exist.
  Skia.Surface.Make(1, 1)?.dispose();
  try {
    await run();
    liveObjects.clear();
    await run();
  } finally {
    restoreFunctions.forEach(restore => restore());
  }
  return [...liveObjects].map(object => object.__typename__);
}

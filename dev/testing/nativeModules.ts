import type { TurboModuleRegistry } from 'react-native';

/**
 * A replacement for TurboModuleRegistry, so that a library's own JavaScript runs
 * on a fake native module. Each module is read on use, because jest.mock runs
 * before the test file's constants exist.
 */
export function createRegistry(moduleGetters: Record<string, () => object>) {
  const registry = jest.requireActual<typeof TurboModuleRegistry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry'
  );

  function findModule(name: string) {
    const getModule = moduleGetters[name];
    return (
      getModule &&
      new Proxy({}, { get: (_target, key) => Reflect.get(getModule(), key) })
    );
  }

  return {
    get: (name: string) => findModule(name) ?? registry.get(name),
    getEnforcing: (name: string) =>
      findModule(name) ?? registry.getEnforcing(name),
  };
}

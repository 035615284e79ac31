/** An observable boolean, for the fake network and app lifecycle. */
export function createFakeFlag(initialValue: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value: boolean) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

// Stands in for AsyncStorage, and promises less than it does: a batch can stop between any two keys.

export const disk = {
  /** `{ database: { key: value } }` */
  data: {},
  /** Called around each key that is read or written. It throws to inject a fault. */
  onStep: null,
  reset() {
    this.data = {};
    this.onStep = null;
  },
  failWrites(message) {
    this.onStep = (step) => {
      if (step === 'write') throw new Error(message);
    };
  },
  snapshot() {
    return JSON.parse(JSON.stringify(this.data));
  },
};

export function createAsyncStorage(name) {
  const read = (key) => {
    disk.onStep?.('read');
    return disk.data[name]?.[key] ?? null;
  };
  const write = (key, value) => {
    disk.onStep?.('write');
    if (Buffer.byteLength(value ?? '') >= 1e6) throw new Error('Row too big for a cursor window');
    if (value === null) delete disk.data[name][key];
    else (disk.data[name] ??= {})[key] = value;
    disk.onStep?.('written');
  };
  const limited = (list) => {
    if (list.length >= 999) throw new Error('Too many SQL variables');
    return list;
  };
  return {
    getItem: async (key) => read(key),
    getMany: async (keys) => Object.fromEntries(limited(keys).map((key) => [key, read(key)])),
    getAllKeys: async () => Object.keys(disk.data[name] ?? {}),
    setItem: async (key, value) => write(key, value),
    setMany: async (values) => limited(Object.entries(values)).forEach((pair) => write(...pair)),
    removeMany: async (keys) => limited(keys).forEach((key) => write(key, null)),
  };
}

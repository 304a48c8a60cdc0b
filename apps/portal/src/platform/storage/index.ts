import AsyncStorage from '@react-native-async-storage/async-storage';

/** A value that is missing or unreadable is `undefined`: the app then starts without it. */
export async function readStored<Value>(key: string): Promise<Value | undefined> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}

/** `null` removes the value. A full or blocked store costs only what a restart would have kept. */
export async function writeStored(key: string, value: unknown): Promise<void> {
  const write =
    value === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(value));
  await write.catch(() => undefined);
}

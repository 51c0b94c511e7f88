import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType, ZodTypeDef } from 'zod/v3';

/** Returns null for a missing, unreadable or outdated entry, so that one never stops the app. */
export async function readStoredJson<Value>(
  key: string,
  schema: ZodType<Value, ZodTypeDef, unknown>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

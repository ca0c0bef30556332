import type { IdGenerator } from '@Services/IdGenerator';
import { randomUUID } from 'expo-crypto';

export function createIdGenerator(): IdGenerator {
  return { generateUuid: randomUUID };
}

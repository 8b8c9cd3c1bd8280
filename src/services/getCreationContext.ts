import { randomUUID } from 'expo-crypto';
import type { CreationContext } from '../domain/creationContext';

export function getCreationContext(): CreationContext {
  return { createId: randomUUID, now: new Date() };
}

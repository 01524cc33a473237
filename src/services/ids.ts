import { randomUUID } from 'expo-crypto';

export function newId(): string {
  return randomUUID();
}

/** Short, as each of thousands of changes carries it. */
export function newRunId(): string {
  return newId().slice(-12);
}

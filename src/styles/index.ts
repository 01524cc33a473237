export type { ColorName, Colors } from './colors';
export * from './layout';
export * from './scales';
export * from './text';
export * from './theme';

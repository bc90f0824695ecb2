import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'first-run', run: ({ captureScreen }) => captureScreen('first-run') },
];

import type { Scene } from '../scene';

export const ledgerScenes: Scene[] = [];

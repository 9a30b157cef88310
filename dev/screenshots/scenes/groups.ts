import type { Scene } from '../scene';

export const groupScenes: Scene[] = [];

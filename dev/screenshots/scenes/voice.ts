import type { Scene } from '../scene';

export const voiceScenes: Scene[] = [];

import { seedDemoData } from '../../demo/demoData';
import type { Scene } from '../scene';

export const coreScenes: Scene[] = [
  {
    name: 'home',
    seed: seedDemoData,
    async run({ openTab, capture }) {
      await openTab('Home');
      await capture('home');
    },
  },
];

import { getOrbMotion } from './orbMotion';

it.each([
  ['idle', ['drift']],
  ['listening', []],
  ['thinking', ['swirl', 'counterSwirl']],
  ['speaking', ['pulse']],
  [null, []],
])('for phase=%s, runs the loops %j', (phase, expected) => {
  const runningLoops = Object.entries(getOrbMotion(phase))
    .filter(([, loop]) => loop?.animationPlayState === 'running')
    .map(([name]) => name);

  expect(runningLoops).toEqual(expected);
});

import type { CSSAnimationKeyframes, CSSAnimationProperties } from 'react-native-reanimated';

import type { VoicePhase } from '../../../domain/voice/voiceState';

/** Reanimated runs these keyframe animations on the UI thread. */
export interface OrbMotion {
  drift: CSSAnimationProperties;
  swirl: CSSAnimationProperties;
  counterSwirl: CSSAnimationProperties;
  pulse: CSSAnimationProperties | null;
}

const DRIFT: CSSAnimationKeyframes = {
  '0%': { transform: [{ rotate: '0deg' }] },
  '30%': { transform: [{ rotate: '38deg' }] },
  '70%': { transform: [{ rotate: '-30deg' }] },
  '100%': { transform: [{ rotate: '0deg' }] },
};
const SWIRL: CSSAnimationKeyframes = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
};
const PULSE: CSSAnimationKeyframes = {
  '0%': { transform: [{ scale: 1 }] },
  '20%': { transform: [{ scale: 1.12 }] },
  '45%': { transform: [{ scale: 0.98 }] },
  '65%': { transform: [{ scale: 1.07 }] },
  '100%': { transform: [{ scale: 1 }] },
};

function createLoop(keyframes: CSSAnimationKeyframes, durationMs: number, isRunning: boolean): CSSAnimationProperties {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: keyframes === SWIRL ? 'linear' : 'ease-in-out',
    animationPlayState: isRunning ? 'running' : 'paused',
  };
}

/**
 * A rotation pauses when its phase ends, so the colours never jump. `listening` has no loop of its own, because the
 * microphone level drives it. A null `phase` stops everything.
 */
export function getOrbMotion(phase: VoicePhase | null): OrbMotion {
  return {
    drift: createLoop(DRIFT, 9000, phase === 'idle'),
    swirl: createLoop(SWIRL, 1100, phase === 'thinking'),
    counterSwirl: { ...createLoop(SWIRL, 1700, phase === 'thinking'), animationDirection: 'reverse' },
    pulse: phase === 'speaking' ? createLoop(PULSE, 900, true) : null,
  };
}

import type { Scene, SceneContext } from './scene';

const FAULT_BY_STATE = { loading: 'readStall', error: 'readError' } as const;

interface FaultSceneOptions extends Pick<Scene, 'seed'> {
  /** Runs while the database still works, to reach the control that opens the screen. */
  prepare?(context: SceneContext): Promise<unknown>;
}

/** Returns the scenes `<name>-loading` and `<name>-error`, whose queries stall or fail from `openScreen` onwards. */
export function createFaultScenes(
  name: string,
  openScreen: (context: SceneContext) => Promise<unknown>,
  { seed, prepare }: FaultSceneOptions = {}
): Scene[] {
  return Object.entries(FAULT_BY_STATE).map(([state, fault]) => ({
    name: `${name}-${state}`,
    seed,
    databaseFault: prepare ? undefined : fault,
    async run(context) {
      await prepare?.(context);
      await context.page.evaluate(`window.sceneFixture.databaseFault = '${fault}'`);
      await openScreen(context);
      await context.capture(`${name}-${state}`);
    },
  }));
}

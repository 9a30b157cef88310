import type { SceneContext } from './scene';

/** Presses the last visible match, which is the one in the topmost screen or sheet. */
export function pressButton({ page }: Pick<SceneContext, 'page'>, name: string): Promise<void> {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

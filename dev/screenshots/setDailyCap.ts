import { createAmount } from '../../domain/money';
import type { Session } from '../../src/services/session';

export function setDailyCap({ settingsStore }: Session, majorUnits: number): Promise<void> {
  const budget = { ...settingsStore.getState().budget, mode: 'customCap', dailyCap: createAmount(majorUnits) } as const;
  return settingsStore.update({ budget });
}

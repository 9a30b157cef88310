import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '../../domain/text';
import type { Session } from '../../src/services/session';
import type { SceneFixture } from '../browser/sceneFixture';

export interface CaptureOptions {
  /** Leaves room for a keyboard. */
  keyboard?: boolean;
  /** Captures a toast instead of waiting for it to disappear. */
  toast?: boolean;
  /** Is scrolled into view at each size. */
  scrollTarget?: Locator;
}

export interface SceneContext {
  page: Page;
  language: Language;
  t: TFunction;
  openTab(name: 'Home' | 'Activity' | 'Chat' | 'Reports' | 'Groups'): Promise<void>;
  /** Saves the page's current state as `name`, in each theme and width. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

/** One start of the app, run once for each language. */
export interface Scene extends Pick<SceneFixture, 'databaseFault'> {
  name: string;
  isSignedOut?: boolean;
  nowIso?: string;
  /** Runs in Node before the app starts, on the session of an onboarded user who has no budget and no entries. */
  seed?(session: Session, language: Language): Promise<unknown>;
  run(context: SceneContext): Promise<void>;
}

import type { AppPage } from '../../dev/browser/appPage';

export interface SceneContext extends AppPage {
  /** Waits until the screen is still and saves it as `<feature>-<screenName>`. */
  captureScreen(screenName: string): Promise<void>;
}

/** A sequence of screens on its own installation. Each file in scenes/ exports `scenes`. */
export interface Scene {
  name: string;
  /** Starts unlocked and synchronised with the fake bank, instead of newly installed. */
  isFilled?: boolean;
  run(context: SceneContext): Promise<void>;
}

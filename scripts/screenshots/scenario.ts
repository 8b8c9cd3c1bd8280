import type { PreviewOptions } from '../preview/openPreview';
import type { AppDriver } from './AppDriver';

/** One launch of the app and the states that are captured during it. */
export interface Scenario {
  /** Begins the name of each of its files. */
  name: string;
  preview: PreviewOptions;
  run(app: AppDriver, capture: (stateName: string) => Promise<void>): Promise<void>;
}

import type { PreviewAdapters } from '../createPreviewAdapters';

/** A state of the stand-ins, selected with `?scenario=NAME`. */
export interface Scenario {
  /** In kebab case. */
  name: string;
  /** Shown in the panel: the state, and what to tap to see it. */
  description: string;
  /** Runs before the app starts, after the sample scripts are stored. */
  configureAdapters?(adapters: PreviewAdapters): void | Promise<void>;
  /** Runs once storage is open, before the first screen renders. */
  configureAfterStartup?(adapters: PreviewAdapters): void;
}

import type { PreviewServices } from '../devServices';

/** Writes a named state into a fresh install. Times are relative to `services.clock`. */
export type Scenario = (services: PreviewServices) => void | Promise<void>;

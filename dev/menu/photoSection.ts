import type { PreviewServices } from '../devServices';
import type { DevMenuSection } from './devCommand';

export function createPhotoSection(_services: PreviewServices): DevMenuSection {
  return { title: 'Photos', commands: [] };
}

import type { PreviewServices } from '../devServices';
import type { DevMenuSection } from './devCommand';

export function createReminderSection(_services: PreviewServices): DevMenuSection {
  return { title: 'Reminders', commands: [] };
}

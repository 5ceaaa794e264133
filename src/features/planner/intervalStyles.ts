import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';

export const INTERVAL_STYLES = {
  sleep: { icon: Moon, fill: 'premiumTint', foreground: 'premium' },
  away: { icon: Footprints, fill: 'inset', foreground: 'textMuted' },
} as const;

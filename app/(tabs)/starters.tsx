export { StartersScreen as default } from '@/features/starters/StartersScreen';

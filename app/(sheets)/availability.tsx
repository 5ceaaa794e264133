export { AvailabilityScreen as default } from '@/features/planner/AvailabilityScreen';

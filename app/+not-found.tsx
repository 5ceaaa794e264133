export { NotFoundScreen as default } from '@/features/failure/NotFoundScreen';

export { NotFoundScreen as default } from '@/common/not-found-screen';

export { NotFoundScreen as default } from '@/components/feedback/query-gate';

export { ExportsScreen as default } from '@/screens/exports';

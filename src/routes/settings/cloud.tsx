export { CloudScreen as default } from '@/screens/settings/cloud';

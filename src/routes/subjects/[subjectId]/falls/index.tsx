export { FallsScreen as default } from '@/screens/falls';

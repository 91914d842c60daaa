export { EditFallScreen as default } from '@/screens/falls/fall-form';

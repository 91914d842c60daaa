export { NewFallScreen as default } from '@/screens/falls/fall-form';

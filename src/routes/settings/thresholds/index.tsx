export { ThresholdsScreen as default } from '@/screens/settings/thresholds';

export { SampleRateScreen as default } from '@/screens/settings/choice-screens';

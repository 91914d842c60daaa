export { SoundScreen as default } from '@/screens/settings/choice-screens';

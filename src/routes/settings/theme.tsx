export { ThemeScreen as default } from '@/screens/settings/choice-screens';

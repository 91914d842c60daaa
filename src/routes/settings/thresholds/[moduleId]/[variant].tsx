export { ThresholdsEditorScreen as default } from '@/screens/settings/thresholds/editor';

export { SequenceScreen as default } from '@/screens/sequence';

export { SequenceSummaryScreen as default } from '@/screens/sequence/summary';

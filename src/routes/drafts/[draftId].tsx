export { DraftScreen as default } from '@/screens/recording/draft-screen';

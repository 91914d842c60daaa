export { SubjectDetailScreen as default } from '@/screens/subject-detail';

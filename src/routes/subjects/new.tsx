export { NewSubjectScreen as default } from '@/screens/subject-form';

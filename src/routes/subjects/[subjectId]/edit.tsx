export { EditSubjectScreen as default } from '@/screens/subject-form';

export { QuestionnaireScreen as default } from '@/screens/questionnaire';

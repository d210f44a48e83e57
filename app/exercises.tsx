export { ExercisesScreen as default } from '@/components/practice/ExercisesScreen';

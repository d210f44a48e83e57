export { GoToFileScreen as default } from '@/components/search/GoToFileScreen';

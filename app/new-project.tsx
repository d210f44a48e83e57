export { NewProjectScreen as default } from '@/components/projects/NewProjectScreen';

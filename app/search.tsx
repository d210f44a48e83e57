export { ProjectSearchScreen as default } from '@/components/search/ProjectSearchScreen';

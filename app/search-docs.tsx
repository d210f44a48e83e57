export { DocSearchScreen as default } from '@/components/docSearch/DocSearchScreen';

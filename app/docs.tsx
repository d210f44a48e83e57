export { DocScreen as default } from '@/components/learn/DocScreen';

export { GitScreen as default } from '@/components/git/GitScreen';

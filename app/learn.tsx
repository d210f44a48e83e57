export { LearnScreen as default } from '@/components/learn/LearnScreen';

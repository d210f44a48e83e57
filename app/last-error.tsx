export { LastErrorScreen as default } from '@/components/about/LastErrorScreen';

export { PhoneCheckScreen as default } from '@/components/about/PhoneCheckScreen';

export { LicenseScreen as default } from '@/components/about/LicenseScreen';

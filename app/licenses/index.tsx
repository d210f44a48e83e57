export { LicenseListScreen as default } from '@/components/about/LicenseListScreen';

export { LicenceListScreen as default } from '@/settings/components/LicenceListScreen';

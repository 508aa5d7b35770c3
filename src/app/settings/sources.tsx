export { SourcesScreen as default } from '@/settings/components/SourcesScreen';

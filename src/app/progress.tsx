export { ProgressScreen as default } from '@/readiness/components/ProgressScreen';

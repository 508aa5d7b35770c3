export { WikiIndexScreen as default } from '@/wiki/components/WikiIndexScreen';

export { HomeScreen as default } from '@/home/components/HomeScreen';

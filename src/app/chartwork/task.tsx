export { TaskScreen as default } from '@/chartwork/components/TaskScreen';

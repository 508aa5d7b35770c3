export { TopicListScreen as default } from '@/practice/components/TopicListScreen';

export { ExamRunScreen as default } from '@/exam/components/ExamRunScreen';

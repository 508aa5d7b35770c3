export { ExamPickerScreen as default } from '@/exam/components/ExamPickerScreen';

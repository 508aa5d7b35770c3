export { ChartworkScreen as default } from '@/chartwork/components/ChartworkScreen';

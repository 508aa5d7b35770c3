export { ScenarioListScreen as default } from '@/lights/components/ScenarioListScreen';

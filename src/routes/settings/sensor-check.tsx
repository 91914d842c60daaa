export { SensorCheckScreen as default } from '@/screens/settings/sensor-check';

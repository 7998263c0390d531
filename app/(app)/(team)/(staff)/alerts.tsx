import { AlertsScreen } from '@/components/results/AlertsScreen';

export default function AlertsRoute() {
  return <AlertsScreen />;
}

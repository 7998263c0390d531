import { DeleteAccountScreen } from '@/components/settings/DeleteAccountScreen';

export default function DeleteAccountRoute() {
  return <DeleteAccountScreen />;
}

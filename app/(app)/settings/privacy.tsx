import { PrivacyScreen } from '@/components/settings/PrivacyScreen';

export default function PrivacyRoute() {
  return <PrivacyScreen />;
}

import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useSettingsAction } from '@/hooks/run/useSettingsAction';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocationAccess } from '@/services/run';

import { Notice } from '../ui/Notice';

interface LocationNoticeProps {
  access: Exclude<LocationAccess, 'granted'>;
  onSettingsOpened(): unknown;
}

/** Says why no run can be recorded, and links to the settings. */
export function LocationNotice({ access, onSettingsOpened }: LocationNoticeProps) {
  const { t } = useTranslation();
  const action = useSettingsAction(onSettingsOpened);
  return (
    <Notice
      severity="error"
      icon={MapPinOff}
      title={t(`recorder.access.${access}.title`)}
      message={t(action ? `recorder.access.${access}.message` : 'recorder.access.deniedInBrowser')}
      action={action}
    />
  );
}

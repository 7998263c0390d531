import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';

import type { RunAccess } from '@/hooks/run/useRunAccess';
import { useSettingsAction } from '@/hooks/run/useSettingsAction';
import { useTranslation } from '@/hooks/useTranslation';
import { useSyncState } from '@/store/syncState';

import { Notice } from '../../ui/Notice';
import { LocationNotice } from '../LocationNotice';

/** Explains everything that prevents or limits a recording. */
export function AccessNotices({
  access,
  onSettingsOpened,
}: {
  access: RunAccess;
  onSettingsOpened(): unknown;
}) {
  const { t } = useTranslation();
  const settingsAction = useSettingsAction(onSettingsOpened);
  const isPersistent = useSyncState((state) => state.isPersistent);
  const { location, background, steps } = access;
  if (location !== 'granted') return <LocationNotice access={location} onSettingsOpened={onSettingsOpened} />;
  return (
    <>
      {!isPersistent && <Notice severity="warning" message={t('recorder.secondTab')} />}
      {background === 'unavailable' && <Notice message={t('recorder.access.backgroundUnavailable')} />}
      {(background === 'denied' || background === 'undetermined') && (
        <Notice
          severity="warning"
          icon={Lock}
          message={t('recorder.access.backgroundDenied')}
          action={settingsAction}
        />
      )}
      {steps === 'unavailable' && (
        <Notice icon={Footprints} message={t('recorder.access.stepsUnavailable')} />
      )}
      {steps === 'denied' && (
        <Notice icon={Footprints} message={t('recorder.access.stepsDenied')} action={settingsAction} />
      )}
    </>
  );
}

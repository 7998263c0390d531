import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';
import type { LocationAccess } from '@/services/run';
import { useLiveRunState } from '@/store/liveRun';

import { LocationNotice } from './LocationNotice';
import { getLiveRunHref, RECORDER_PATH } from './navigation';
import { Button, type ButtonProps } from '../ui/Button';
import { Column } from '../ui/Flex';

interface StartRunButtonProps extends Pick<ButtonProps, 'variant'> {
  assignmentId: string;
  /** Runs first; the recorder opens only if it resolves to true. */
  confirmStart?(): Promise<boolean>;
}

/** Opens the recorder for an assignment. Without location access it shows the reason below itself. */
export function StartRunButton({ assignmentId, confirmStart, variant }: StartRunButtonProps) {
  const { t } = useTranslation();
  const liveRunHref = useLiveRunState(({ run }) => run && getLiveRunHref(run));
  const [access, setAccess] = useState<LocationAccess>('granted');

  async function openRecorder(): Promise<void> {
    if (liveRunHref) return router.navigate(liveRunHref);
    if (confirmStart && !(await confirmStart())) return;
    const nextAccess = await getServices().locationSource.checkAccess('request');
    setAccess(nextAccess);
    if (nextAccess === 'granted') router.navigate({ pathname: RECORDER_PATH, params: { assignmentId } });
  }

  return (
    <Column gap="sm">
      <Button
        variant={variant}
        icon={liveRunHref ? Footprints : Play}
        label={t(liveRunHref ? 'recorder.backToRun' : 'recorder.startRun')}
        onPress={openRecorder}
      />
      {access !== 'granted' && (
        <LocationNotice access={access} onSettingsOpened={() => setAccess('granted')} />
      )}
    </Column>
  );
}

import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';

import { exportRunAsGpx, getRunTitle } from '@/hooks/run/runActions';
import { useRunDeletion } from '@/hooks/run/useRunDeletion';
import { useRunSubject } from '@/hooks/run/useRunSubject';
import { useRunDetails } from '@/hooks/run/useSavedRun';
import { useTranslation } from '@/hooks/useTranslation';
import type { Run } from '@/logic/model/run';
import { requestConfirmation, showToast } from '@/store/overlays';

import { SavedRunReport } from './SavedRunReport';
import { ShareSubjectButton } from '../../feed/ShareSubjectButton';
import { Screen } from '../../shell/Screen';
import { navigateBack } from '../../shell/ScreenHeader';
import { MenuButton } from '../../ui/MenuSheet';

export function OwnRunScreen({ run }: { run: Run }) {
  const { t } = useTranslation();
  const details = useRunDetails(run);
  const deleteRun = useRunDeletion(run);
  const runSubject = useRunSubject(run);
  const route = details.routeResult.data;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('runSummary.deleteConfirmation.title'),
      message: t(
        run.free ? 'runSummary.deleteConfirmation.message' : 'runSummary.deleteConfirmation.taskMessage',
      ),
      confirmLabel: t('runSummary.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack('/progress');
    await deleteRun();
    showToast({ message: t('runSummary.deleted') });
  }

  return (
    <Screen
      title={t('runSummary.title')}
      headerActions={
        <MenuButton
          title={getRunTitle(run)}
          items={[
            route?.points
              ? {
                  icon: Download,
                  label: t('runSummary.exportGpx'),
                  onPress: () => exportRunAsGpx(run, route),
                }
              : false,
            { icon: Trash, label: t('runSummary.delete'), isDestructive: true, onPress: confirmDeletion },
          ]}
        />
      }
      footer={runSubject && <ShareSubjectButton {...runSubject} variant="secondary" />}
    >
      <SavedRunReport run={run} {...details} />
    </Screen>
  );
}

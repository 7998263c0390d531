import { useContext, useState } from 'react';

import { ActiveTeamContext } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { createRunSubject } from '@/logic/feed/postSubjects';
import type { Run } from '@/logic/model/run';

import { SharePostSheet } from '../../feed/SharePostSheet';
import { Button } from '../../ui/Button';

interface ShareRunButtonProps {
  run: Run;
  disabled?: boolean;
  onBeforeShare?(): unknown;
  onShared?(): void;
}

/** A post goes to the open team, so a run can be shared only while its own team is open. */
export function useCanShareRun(run: Run): boolean {
  return useContext(ActiveTeamContext)?.teamId === run.teamId && createRunSubject(run) !== null;
}

export function ShareRunButton({ run, disabled, ...sheetProps }: ShareRunButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const subject = createRunSubject(run);
  return (
    <>
      <Button
        fill
        variant="secondary"
        label={t('runSummary.share')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && subject && <SharePostSheet {...subject} {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

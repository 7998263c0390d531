import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { useTaskForm, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';

export function PainLimitFields() {
  const { t } = useTranslation();
  const { setValue } = useTaskForm();
  const painLimit = useTaskFormValue('taskContent.painLimit');
  return (
    <Column gap="sm">
      <Card>
        <Stepper
          label={t('editor.fields.painLimit')}
          value={painLimit}
          minimum={0}
          maximum={10}
          onChange={(value) => setValue('taskContent.painLimit', value)}
        />
        <AppText variant="caption" color="textSecondary">
          {t('editor.painLimit.hint', { painLimit })}
        </AppText>
      </Card>
      <Notice icon={Stethoscope} message={t('editor.painLimit.physiotherapist')} />
    </Column>
  );
}

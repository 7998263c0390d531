import Send from 'lucide-react-native/icons/send';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFeedbackForm } from '@/hooks/settings/useFeedbackForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { FEEDBACK_TOPICS } from '@/logic/account/feedback';
import { LIMITS } from '@/logic/limits';

import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';

const returnToSettings = () => navigateBack('/settings');

export function FeedbackScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { control, submitFeedback } = useFeedbackForm(returnToSettings);
  const { field: topicField } = useController({ control, name: 'topic' });
  const body = useWatch({ control, name: 'body' });
  return (
    <Screen
      title={t('settings.feedback.title')}
      onBack={returnToSettings}
      footer={<Button fill icon={Send} label={t('settings.feedback.send')} onPress={submitFeedback} />}
    >
      <Field label={t('settings.feedback.topic')}>
        <SegmentedControl
          label={t('settings.feedback.topic')}
          options={FEEDBACK_TOPICS.map((value) => ({ value, label: t(`settings.feedback.topics.${value}`) }))}
          value={topicField.value}
          onChange={topicField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="body"
        label={t('settings.feedback.body')}
        placeholder={t(`settings.feedback.placeholders.${topicField.value}`)}
        hint={t('settings.feedback.length', {
          length: formatNumber(body.length),
          maximum: formatNumber(LIMITS.feedbackLength),
        })}

        multiline
        style={styles.body}
      />
      <Notice message={t('settings.feedback.attachedData')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 168 } });

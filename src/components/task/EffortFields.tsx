import { useTranslation } from '@/hooks/useTranslation';
import { describeIssue } from '@/i18n/validation';
import { noteSchema } from '@/logic/model/completion';

import { AppText } from '../ui/AppText';
import { RatingScale } from '../ui/RatingScale';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';

/** One level for every two points of effort. */
const EFFORT_LEVELS = ['veryEasy', 'easy', 'moderate', 'hard', 'maximal'] as const;

interface EffortValues {
  effort: number | null;
  note: string;
}

/** Effort and note, as asked after a task or a run. Check `note` with `noteSchema` before saving. */
export function EffortFields({
  effort,
  note,
  onChange,
}: EffortValues & { onChange(changes: Partial<EffortValues>): void }) {
  const { t } = useTranslation();
  const level = effort === null ? undefined : EFFORT_LEVELS[Math.ceil(effort / 2) - 1];
  return (
    <Section
      title={t('task.effortQuestion')}
      accessory={
        level && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${effort} · ${t(`task.effortLevels.${level}`)}`}</AppText>
        )
      }
    >
      <RatingScale
        label={t('task.effort')}
        minimum={1}
        value={effort}
        onChange={(value) => onChange({ effort: value })}
      />
      <TextField
        label={t('task.noteLabel')}
        multiline
        value={note}
        onChangeText={(text) => onChange({ note: text })}
        error={noteSchema.safeParse(note, { error: describeIssue }).error?.issues[0]?.message}
      />
    </Section>
  );
}

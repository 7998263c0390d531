import Send from 'lucide-react-native/icons/send';

import { useAssignment } from '@/hooks/results/useAssignment';
import { useReplyDraft } from '@/hooks/results/useReplyDraft';
import { useResultActions } from '@/hooks/results/useResultActions';
import { useTranslation } from '@/hooks/useTranslation';
import { describeIssue } from '@/i18n/validation';
import { reviewSchema } from '@/logic/model/review';
import type { ResultRow } from '@/logic/results/resultRows';
import { getFirstName } from '@/logic/text';

import { ResultMessages } from './ResultMessages';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

export interface ReplyTarget {
  row: ResultRow;
  /** The user's earlier reply, which the new one replaces; empty if there is none. */
  sentText: string;
}

export function ReplySheet({ row, sentText, onClose }: ReplyTarget & { onClose(): void }) {
  const { t } = useTranslation();
  const { sendReview } = useResultActions();
  const { assignmentId, notePreview } = row.result;
  const { data: assignment } = useAssignment(assignmentId);
  const [draftText = sentText, setDraftText] = useReplyDraft(assignmentId);
  const { data: validText, error } = reviewSchema.shape.text.safeParse(draftText, { error: describeIssue });
  const name = getFirstName(row.name);

  async function sendReply(): Promise<void> {
    await sendReview(row.result, validText);
    onClose();
    setDraftText(undefined);
  }

  return (
    <Sheet
      title={t('results.review.replyTo', { name })}
      onClose={onClose}
      footer={
        <Button fill icon={Send} label={t('results.review.send')} disabled={!validText} onPress={sendReply} />
      }
    >
      <ResultMessages row={row} note={assignment?.note ?? notePreview} review={null} />
      <TextField
        label={t('results.review.textLabel')}
        hint={t('results.review.textHint', { name })}
        error={error?.issues[0]?.message}
        value={draftText}
        onChangeText={setDraftText}
        multiline
        autoFocus
      />
    </Sheet>
  );
}

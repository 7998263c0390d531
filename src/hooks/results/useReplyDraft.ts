import { LEGACY_REPLY_KEY_PREFIX } from '../staffDraftKeys';
import { useActiveTeam } from '../useActiveTeam';
import { useDraft } from '../useDraft';

/** The unsent text of the user's review of an assignment. */
export function useReplyDraft(
  assignmentId: string,
): [string | undefined, (text: string | undefined) => void] {
  const [text, setText] = useDraft<string>(`review:${useActiveTeam().teamId}:${assignmentId}`);
  const [legacyText, setLegacyText] = useDraft<string>(LEGACY_REPLY_KEY_PREFIX + assignmentId);

  function writeText(nextText: string | undefined): void {
    setText(nextText);
    if (legacyText !== undefined) setLegacyText(undefined);
  }

  return [text ?? legacyText, writeText];
}

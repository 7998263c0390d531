import type { TFunction } from 'i18next';

import type { CompletionReport } from '@/logic/model/completion';
import type { TaskContent } from '@/logic/model/taskContent';
import { HIGH_SORENESS } from '@/logic/results/alerts';
import { getPainLimit } from '@/logic/results/resultMetrics';
import { truncateText } from '@/logic/text';

const MAX_TITLE_LENGTH = 32;

/** The message after "Mark done". A report that alerts staff says so and gets no praise. */
export function describeCompletion(
  taskContent: TaskContent,
  { pain, soreness }: CompletionReport,
  t: TFunction,
): string {
  const title = truncateText(taskContent.title, MAX_TITLE_LENGTH);
  if ((pain ?? 0) > getPainLimit(taskContent)) return t('player.markedDoneWithPain', { title });
  return t((soreness ?? 0) >= HIGH_SORENESS ? 'player.markedDoneWithSoreness' : 'player.markedDone', {
    title,
  });
}

import { createNotedAssignmentsQuery, createSeriesQuery } from '@/firebase/queries/results';
import { buildOccurrencePrintTable, buildResultsDataTable, buildSeriesPrintTable } from '@/i18n/resultTables';
import type { ExportFormat, ExportTable } from '@/logic/export/exportTable';
import { type DatedResult, flattenOccurrence } from '@/logic/results/datedResults';
import type { ResultRow } from '@/logic/results/resultRows';
import type { ResultSummary } from '@/logic/results/resultSummary';
import { buildSeriesGrid } from '@/logic/results/series';
import { sortByValue } from '@/logic/sorting';
import { getLocalDate } from '@/logic/time';

import { useActiveTeam } from '../useActiveTeam';
import { useFormatter } from '../useFormatter';
import { useTranslation } from '../useTranslation';
import { readQuery } from './readQuery';
import type { PlayerLabelGetter } from './usePlayerLabels';

/** Builds the export of one date, whose players keep the order of `rows`, or of its whole series. */
export function useResultExport(
  summary: ResultSummary,
  rows: readonly ResultRow[],
  getPlayerLabel: PlayerLabelGetter,
) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { team, teamId, timeZone } = useActiveTeam();
  const { taskId, dueAt, taskContent } = summary.occurrence;
  const createContext = (scopeText: string) => ({
    t,
    formatter,
    timeZone,
    title: taskContent.title,
    subtitle: `${team.name} · ${scopeText}`,
  });

  /** An occurrence holds only the start of a long note. If the assignments cannot be read, that start is exported. */
  async function loadEntries(results: readonly DatedResult[]) {
    const hasShortenedNote = results.some(({ notePreview }) => notePreview?.endsWith('…'));
    const assignments = hasShortenedNote
      ? await readQuery(createNotedAssignmentsQuery(teamId, taskId)).catch(() => [])
      : [];
    const notesByAssignmentId = new Map(assignments.map(({ id, note }) => [id, note]));
    return results.map((result) => ({
      ...getPlayerLabel(result.playerId),
      result,
      note: notesByAssignmentId.get(result.assignmentId) ?? result.notePreview,
    }));
  }

  async function buildDateTable(format: ExportFormat): Promise<ExportTable> {
    const context = createContext(formatter.formatDate(getLocalDate(dueAt, timeZone), 'withYear'));
    if (format === 'pdf') return buildOccurrencePrintTable(summary, rows, context);
    return buildResultsDataTable(
      [summary.occurrence],
      await loadEntries(rows.map(({ result }) => result)),
      context,
    );
  }

  async function buildSeriesTable(format: ExportFormat): Promise<ExportTable> {
    const context = createContext(t('results.views.series'));
    const occurrences = await readQuery(createSeriesQuery(teamId, taskId));
    if (format === 'pdf') {
      const currentTimeMs = Date.now();
      return buildSeriesPrintTable(
        buildSeriesGrid(occurrences, taskContent, getPlayerLabel, currentTimeMs),
        currentTimeMs,
        context,
      );
    }
    const results = occurrences.flatMap((occurrence) =>
      sortByValue(flattenOccurrence(occurrence), ({ playerId }) => getPlayerLabel(playerId).name),
    );
    return buildResultsDataTable(occurrences, await loadEntries(results), context);
  }

  return { buildDateTable, buildSeriesTable };
}

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { shareTableAsCsv, shareTableAsPdf } from '@/hooks/results/shareTable';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { getLanguage } from '@/i18n';
import type { ExportFormat, ExportTable } from '@/logic/export/exportTable';
import { LANGUAGES } from '@/logic/model/common';

import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

interface ExportScope {
  /** Shown when there are several scopes. */
  label: string;
  /** Called only when the user exports. */
  buildTable(format: ExportFormat): ExportTable | Promise<ExportTable>;
}

export type ExportScopes = readonly [ExportScope, ...ExportScope[]];

export function ExportSheet({ scopes, onClose }: { scopes: ExportScopes; onClose(): void }) {
  const { t } = useTranslation();
  const { timeZone } = useActiveTeam();
  const [scopeIndex, setScopeIndex] = useState(0);
  const [spreadsheetLanguage, setSpreadsheetLanguage] = useState(getLanguage);

  async function exportTable(format: ExportFormat): Promise<void> {
    const table = await (scopes[scopeIndex] ?? scopes[0]).buildTable(format);
    await (format === 'csv'
      ? shareTableAsCsv(table, spreadsheetLanguage, timeZone)
      : shareTableAsPdf(table, timeZone));
    onClose();
  }

  return (
    <Sheet
      title={t('results.export.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            icon={FileSpreadsheet}
            label={t('results.export.csv')}
            onPress={() => exportTable('csv')}
          />
          <Button fill icon={FileText} label={t('results.export.pdf')} onPress={() => exportTable('pdf')} />
        </>
      }
    >
      {scopes.length > 1 && (
        <Field label={t('results.export.scope')}>
          <SegmentedControl
            label={t('results.export.scope')}
            options={scopes.map(({ label }, index) => ({ label, value: index }))}
            value={scopeIndex}
            onChange={setScopeIndex}
          />
        </Field>
      )}
      <Field label={t('results.export.spreadsheetLanguage')} hint={t('results.export.hint')}>
        <SegmentedControl
          label={t('results.export.spreadsheetLanguage')}
          options={LANGUAGES.map((value) => ({ value, label: t(`results.export.languages.${value}`) }))}
          value={spreadsheetLanguage}
          onChange={setSpreadsheetLanguage}
        />
      </Field>
    </Sheet>
  );
}

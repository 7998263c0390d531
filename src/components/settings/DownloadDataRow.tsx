import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';

import { downloadAccountData } from '@/hooks/settings/accountActions';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme';

import { RowIcon } from './RowIcon';
import { ListRow } from '../ui/ListRow';

export function DownloadDataRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const { runAction, isPending } = useAction(downloadAccountData);
  return (
    <ListRow
      leading={<RowIcon icon={Download} />}
      title={t('settings.privacy.download')}
      subtitle={t('settings.privacy.downloadHint')}
      trailing={isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
      onPress={runAction}
    />
  );
}

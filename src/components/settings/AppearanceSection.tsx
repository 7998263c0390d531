import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { changeLanguage } from '@/hooks/settings/accountActions';
import { useTranslation } from '@/hooks/useTranslation';
import { type Language, LANGUAGES } from '@/logic/model/common';
import { showError } from '@/store/overlays';
import { THEME_PREFERENCES, updatePreferences, usePreferences } from '@/store/preferences';

import { SegmentedControl } from '../ui/Chip';
import { Field } from '../ui/Field';
import { PickerField } from '../ui/PickerField';
import { Section } from '../ui/Section';

const ICON_BY_THEME = { system: Smartphone, dark: Moon, light: Sun };

export function AppearanceSection() {
  const { t } = useTranslation();
  const theme = usePreferences((state) => state.theme);
  const language = usePreferences((state) => state.language);
  return (
    <Section title={t('settings.appearance.section')}>
      <PickerField<Language | 'system'>
        label={t('settings.appearance.language')}
        icon={Languages}
        options={(['system', ...LANGUAGES] as const).map((value) => ({
          value,
          label: t(`settings.appearance.languages.${value}`),
        }))}
        value={language ?? 'system'}
        onChange={(value) => changeLanguage(value === 'system' ? null : value).catch(showError)}
      />
      <Field label={t('settings.appearance.theme')}>
        <SegmentedControl
          label={t('settings.appearance.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.appearance.themes.${value}`),
            icon: ICON_BY_THEME[value],
          }))}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
      </Field>
    </Section>
  );
}

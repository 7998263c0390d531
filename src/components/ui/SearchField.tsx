import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { LAYOUT, RADIUS } from '@/theme';

import { IconButton } from './Button';
import { TextField } from './TextField';

const DEBOUNCE_MS = 150;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  /** Called after a pause in typing. It must be stable, such as a state setter. */
  onSearch(searchText: string): void;
  fill?: boolean;
  autoFocus?: boolean;
}

export function SearchField({ onSearch, placeholder, ...fieldProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const emitSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => emitSearch.cancel, [emitSearch]);

  function changeText(nextText: string): void {
    setText(nextText);
    emitSearch(nextText);
  }

  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      placeholder={placeholder ?? t('common.search')}
      icon={Search}
      value={text}
      onChangeText={changeText}
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      suffix={
        text !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => changeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: LAYOUT.touchTarget, paddingRight: 0, borderRadius: RADIUS.pill },
  clearButton: { marginVertical: -1 },
});

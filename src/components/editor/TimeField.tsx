import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Formatter } from '@/i18n/formatter';
import { parseLocalTime } from '@/logic/parseInput';
import { getTimeMs, type LocalTime } from '@/logic/time';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ButtonField, type FieldProps } from '../ui/Field';
import { Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const PRESET_TIMES = ['08:00', '12:00', '16:00', '17:00', '18:00', '19:00', '20:00', '21:00', '22:00'];

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange(localTime: LocalTime): void;
}

function formatLocalTime(localTime: LocalTime, formatter: Formatter): string {
  return formatter.formatTime(getTimeMs('1970-01-01', localTime, 'UTC'), 'UTC');
}

function TimeSheet({ label, value, onChange, onClose }: TimeFieldProps & { onClose(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [text, setText] = useState(() => formatLocalTime(value, formatter));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedTime = parseLocalTime(text);

  function selectTime(localTime: LocalTime): void {
    onClose();
    onChange(localTime);
  }

  function submitText(): void {
    if (typedTime) selectTime(typedTime);
    else setIsSubmitted(true);
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button fill label={t('common.done')} onPress={submitText} />}
    >
      <Row role="radiogroup" aria-label={t('editor.schedule.presetTimes')} wrap>
        {PRESET_TIMES.map((localTime) => (
          <Chip
            key={localTime}
            label={formatLocalTime(localTime, formatter)}
            isSelected={localTime === typedTime}
            onPress={() => selectTime(localTime)}
            style={styles.presetTime}
          />
        ))}
      </Row>
      <TextField
        label={t('editor.schedule.otherTime')}
        icon={Clock}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoCorrect={false}
        autoCapitalize="none"
        selectTextOnFocus
        keyboardType="numbers-and-punctuation"
        error={isSubmitted && !typedTime ? t('editor.errors.notTime') : undefined}
      />
    </Sheet>
  );
}

/** A wall-clock time that opens common times and a field for any other. */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ButtonField
        {...fieldProps}
        icon={Clock}
        value={formatLocalTime(value, formatter)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeSheet
          label={fieldProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ presetTime: { flexGrow: 1, flexBasis: '30%' } });

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { DateInputProps } from '../../domain/dateInput';
import { useDevice } from '../../domain/device';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { height } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';
import { fromPickerDate, toPickerDate } from './pickerDates';

export function DateInput({ mode, value, onChange, accessibilityLabel, caption }: DateInputProps) {
  const t = useTexts('common');
  const language = useLanguage();
  const { clock } = useDevice();
  const { scheme, inks } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);

  function choose(chosen: Date) {
    setDraft(null);
    onChange(fromPickerDate(mode, chosen));
  }

  function open() {
    const start = value ? toPickerDate(mode, value) : new Date(clock.now());
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_, chosen) => choose(chosen),
    });
  }

  return (
    <>
      <Tappable aria-label={accessibilityLabel} aria-valuetext={caption} onPress={open} style={styles.opener}>
        <Text variant="input" color={value ? 'text' : 'secondary'}>
          {caption}
        </Text>
      </Tappable>
      {draft && (
        <Sheet title={accessibilityLabel} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            locale={language}
            themeVariant={scheme}
            accentColor={inks.accent}
            onValueChange={(_, turned) => setDraft(turned)}
            style={styles.picker}
          />
          <Button label={t('done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', minHeight: height.touch },
  picker: { alignSelf: 'center' },
});

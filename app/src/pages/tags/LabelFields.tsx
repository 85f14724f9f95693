import { labelValue, type Scan } from '@keyround/core/tags/labelValue';
import ScanIcon from 'iconsax-react-nativejs/dist/esm/Scan';
import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/form/FormCard';
import { TextField } from '../../components/form/TextField';
import { useField } from '../../components/form/useField';
import type { SubmitForm } from '../../components/form/useSubmitForm';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { ScannerView } from './ScannerView';

type Props<Values extends FieldValues> = {
  form: SubmitForm<Values>;
  /** The field that each kind of scan fills. */
  names: Record<Scan['method'], NoInfer<FieldPath<Values>>>;
};

/** A form's card for the NFC tag and the barcode that are bound when it is saved. */
export function LabelFields<Values extends FieldValues>({ form, names }: Props<Values>) {
  const t = useTexts('tags');
  const [scanning, setScanning] = useState(false);
  const fields = { nfc: useField(form, names.nfc), qr: useField(form, names.qr) };

  function take(scan: Scan) {
    fields[scan.method].onChange(labelValue(scan));
    setScanning(false);
  }

  return (
    <FormCard title={t('labels')}>
      <Text variant="meta">{t('fields.hint')}</Text>
      <TextField
        form={form}
        name={names.nfc}
        kind="code"
        label={t('nfcTag')}
        placeholder="04:0A:1B:2C"
        optional
      />
      <TextField form={form} name={names.qr} kind="code" label={t('fields.code')} optional />
      <Button
        label={t('fields.scan')}
        icon={ScanIcon}
        variant="quiet"
        compact
        onPress={() => setScanning(true)}
      />
      {scanning && (
        <Sheet title={t('fields.scan')} onClose={() => setScanning(false)}>
          <ScannerView onScan={take} />
        </Sheet>
      )}
    </FormCard>
  );
}

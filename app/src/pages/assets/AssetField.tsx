import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { useChoiceField, type ChoiceFieldProps } from '../../components/form/useChoiceField';
import { Icon } from '../../components/Icon';
import { useBoxStyles } from '../../components/InputBox';
import { pagedOptions, type Option } from '../../components/sheet/options';
import { Row, Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { useAssets } from '../../services/assets';
import { useSites } from '../../services/sites';
import { useCan } from '../../session/useSession';
import { ScanAssetSheet } from './ScanAssetSheet';

type Props<Values extends FieldValues> = Omit<ChoiceFieldProps<Values>, 'label'> & {
  label?: string;
  /** Offers only this site's assets. */
  siteId?: string | null;
  /** Names what is chosen already. */
  known?: readonly Option[];
};
type ControlProps<Values extends FieldValues> = Props<Values> & { label: string; onScan: () => void };

/** Holds an asset's id, found by search or by scanning. Guards, who cannot list assets, only scan. */
export function AssetField<Values extends FieldValues>(props: Props<Values>) {
  const t = useTexts('assets');
  const label = props.label ?? t(props.multiple ? 'title' : 'asset');
  const Control = useCan('assets.read') ? SearchOrScan<Values> : ScanOnly<Values>;
  const { chosen, pick } = useChoiceField({ ...props, label });
  const [scanning, setScanning] = useState(false);
  const [scanned, setScanned] = useState<Option[]>([]);
  return (
    <>
      <Control
        {...props}
        label={label}
        known={[...scanned, ...(props.known ?? [])]}
        onScan={() => setScanning(true)}
      />
      {scanning && (
        <ScanAssetSheet
          siteId={props.siteId}
          onClose={() => setScanning(false)}
          onAsset={({ id, name }) => {
            setScanned([...scanned, { value: id, label: name }]);
            if (!chosen.includes(id)) pick(id);
            setScanning(false);
          }}
        />
      )}
    </>
  );
}

function SearchOrScan<Values extends FieldValues>({ siteId, known, onScan, ...field }: ControlProps<Values>) {
  const t = useTexts('assets');
  const { nameOf } = useSites();
  const [search, onSearch] = useState('');
  const options = pagedOptions(
    useAssets({ q: search || undefined, site_id: siteId ?? undefined }),
    ({ id, name, code, location, site_id, status }) => ({
      value: id,
      label: name,
      meta: [code, location, !siteId && nameOf(site_id), status === 'retired' && t('status.retired')],
    }),
    { search, onSearch, known },
  );
  return (
    <Stack gap="none">
      <SelectField {...field} icon={Box} options={options} />
      {!field.disabled && (
        <Row>
          <Button label={t('scan')} icon={Scan} variant="link" onPress={onScan} />
        </Row>
      )}
    </Stack>
  );
}

function ScanOnly<Values extends FieldValues>({ known, onScan, ...field }: ControlProps<Values>) {
  const t = useTexts('assets');
  const common = useTexts('common');
  const styles = useBoxStyles();
  const { label, hint, optional, disabled } = field;
  const { chosen, clear, focusRef, error } = useChoiceField(field);
  const name = known?.find(({ value }) => chosen.includes(value))?.label;
  return (
    <Field
      label={label}
      hint={hint}
      optional={optional}
      error={error}
      action={optional && !disabled && chosen.length > 0 && { label: common('clear'), onPress: clear }}
    >
      <Tappable
        ref={focusRef}
        aria-label={`${label}: ${name ?? t('scan')}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onScan}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <Icon icon={name ? Box : Scan} color={name ? 'secondary' : 'accent'} />
        <Text variant="input" color={name ? 'text' : 'accent'} numberOfLines={2} fill>
          {name ?? t('scan')}
        </Text>
      </Tappable>
    </Field>
  );
}

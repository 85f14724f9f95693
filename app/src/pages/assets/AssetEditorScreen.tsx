import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { goBack, goInstead, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useFreshRead } from '../../services/useRead';
import { AssetForm } from './AssetForm';

export function NewAssetScreen() {
  const t = useTexts('assets');
  const [{ barcode, nfc_uid }] = useParams<'NewAsset'>();
  const { current } = useSites();
  const scanned = barcode ?? nfc_uid;
  return (
    <AssetForm
      title={t('new')}
      subtitle={scanned ? t('new.bound', { value: scanned }) : t('new.subtitle')}
      defaults={{ site_id: current?.id, status: 'operational', barcode, nfc_uid }}
      onSaved={(id) => goInstead('Asset', { id })}
    />
  );
}

export function AssetEditorScreen() {
  const t = useTexts('assets');
  const [{ id }] = useParams<'AssetEditor'>();
  const asset = useFreshRead('getAsset', { id });
  if (!asset.data) {
    return (
      <Screen title={t('edit')}>
        <NotLoaded query={asset} />
      </Screen>
    );
  }
  // Labels are left out, so that saving cannot undo a binding made while the form was open.
  const { barcode, nfc_uid, edited_status, ...fields } = asset.data;
  return (
    <AssetForm
      id={id}
      title={t('edit')}
      subtitle={fields.name}
      defaults={{ ...fields, status: edited_status }}
      onSaved={goBack}
    />
  );
}

import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { explainFailure, isUnreachable } from '../../api/failure';
import { Banner } from '../../components/Banner';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useAssetRegister } from '../../services/assetsOffline';
import type { LookUp } from './useLookUp';

/** Why a look-up found nothing. With no signal the label may be newer than the device's copy, so that is told apart. */
export function NotFound({ lookUp: { ask, asked, owner, error } }: { lookUp: LookUp }) {
  const t = useTexts('tags');
  const common = useTexts('common');
  const language = useLanguage();
  const keepsAssets = useAssetRegister() !== undefined;
  if (!asked) return null;
  if (owner === null) {
    const message =
      asked.method === 'code' ? t('notRegistered.code', { code: asked.value }) : t('notRegistered.label');
    return <Banner tone="danger" title={t('notRegistered')} message={message} />;
  }
  if (!error) return null;
  const retry = { label: common('retry'), onPress: () => ask(asked) };
  return keepsAssets && isUnreachable(error) ? (
    <Banner icon={CloudCross} title={t('notKept')} message={t('notKept.message')} action={retry} />
  ) : (
    <Banner message={explainFailure(error, language).message} action={retry} />
  );
}

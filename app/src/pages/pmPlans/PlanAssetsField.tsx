import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import { MAX_ASSETS_AT_ONCE } from '@keyround/core/pmPlans/contract';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import { Button } from '../../components/Button';
import { optionsOf } from '../../components/sheet/options';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { Row, Stack } from '../../components/Stack';
import { useTexts } from '../../i18n/useTexts';
import { useAssetCounts } from '../../services/assets';
import { useAction } from '../../services/useWrite';
import { useSession } from '../../session/useSession';
import { AssetField } from '../assets/AssetField';
import type { PlanFormProps } from './PlanFields';

/** Assets are chosen one by one, or a whole category at a time. */
export function PlanAssetsField({ form, siteId }: PlanFormProps) {
  const t = useTexts('pmPlans');
  const { api } = useSession();
  const { categories } = useAssetCounts(siteId);
  const addCategory = useAction(async (category: string) => {
    const ids = new Set(form.getValues('asset_ids'));
    let cursor: string | undefined;
    do {
      const page = await api.call('listAssets', { category, site_id: siteId, limit: MAX_PAGE_ITEMS, cursor });
      for (const { id, status } of page.items) if (status !== 'retired') ids.add(id);
      cursor = page.next_cursor ?? undefined;
    } while (cursor && ids.size <= MAX_ASSETS_AT_ONCE);
    form.setValue('asset_ids', [...ids], { shouldDirty: true, shouldValidate: true });
  });
  const { open, sheet } = useOptionSheet({
    title: t('addCategory'),
    options: optionsOf(categories, String),
    chosen: [],
    onPick: addCategory.run,
  });
  return (
    <Stack gap="none">
      <AssetField form={form} name="asset_ids" multiple siteId={siteId} hint={t('assets.hint')} />
      {categories.length > 0 && (
        <Row>
          <Button
            variant="link"
            icon={Category}
            label={t('addCategory')}
            busy={addCategory.busy}
            onPress={open}
          />
          {sheet}
        </Row>
      )}
    </Stack>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { Screen } from '../../components/screen/Screen';
import { Loading } from '../../components/states/Loading';
import { useTexts } from '../../i18n/useTexts';
import { goInstead, useParams } from '../../routes/navigate';
import { openable } from '../../services/push';
import { useOpenRecord } from './records';

/** Where a mailed notice's link leads, since only the app knows which screen shows its record to this role. */
export function NoticeLinkScreen() {
  const t = useTexts('inbox');
  const [params] = useParams<'NoticeLink'>();
  const openRecord = useOpenRecord();
  const follow = useEffectEvent(() => openRecord(openable.safeParse(params).data, goInstead));
  useEffect(() => follow(), []);
  return (
    <Screen title={t('title')}>
      <Loading />
    </Screen>
  );
}

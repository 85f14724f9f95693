import type { Alert } from '@keyround/core/alerts/contract';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { useState } from 'react';
import { ListRow } from '../../components/list/ListRow';
import { useTexts } from '../../i18n/useTexts';
import { useRead } from '../../services/useRead';
import { useMe } from '../../session/useSession';
import { useTelephone } from './useTelephone';

/** Who is near enough to help. */
export function OthersOnSite({ alert: { site_id, user_id } }: { alert: Alert }) {
  const t = useTexts('alerts');
  const common = useTexts('common');
  const me = useMe();
  const { call } = useTelephone();
  const [isListed, setIsListed] = useState(false);
  const { data } = useRead('listOnSite', site_id ? { id: site_id } : null);
  const others = data?.items.filter((person) => person.user_id !== user_id && person.user_id !== me.id);
  if (!others) return null;
  if (others.length === 0) return <ListRow icon={People} tone="neutral" title={t('nobodyOnSite')} />;
  return (
    <>
      <ListRow
        icon={People}
        title={t('othersOnSite', { count: others.length })}
        meta={others.map(({ name }) => name).join(', ')}
        onPress={() => setIsListed(!isListed)}
      />
      {isListed &&
        others.map(({ user_id: id, name, role, phone }) => (
          <ListRow
            key={id}
            avatar={name}
            title={phone ? t('call', { name }) : name}
            meta={[common(`role.${role}`), phone]}
            onPress={phone ? () => call(phone) : undefined}
          />
        ))}
    </>
  );
}

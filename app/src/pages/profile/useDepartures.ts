import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutbox';
import { useAction } from '../../services/useWrite';
import { useEnter } from '../../session/useEnter';
import { useSession } from '../../session/useSession';

type Departure = 'signOut' | 'signOutEverywhere' | 'leaveOrganization' | 'deleteAccount';

/** The ways of ending a session. Each asks first if something could be lost, and names what is still unsent. */
export function useDepartures() {
  const { api, signOut } = useSession();
  const enter = useEnter();
  return {
    signOut: useDeparture('signOut', signOut),
    signOutEverywhere: useDeparture('signOutEverywhere', () =>
      api.call('signOutEverywhere', {}).then(signOut),
    ),
    deleteAccount: useDeparture('deleteAccount', () => api.call('deleteMe', {}).then(signOut)),
    leaveOrganization: useDeparture('leaveOrganization', async () => {
      const tokens = await api.call('leaveOrganization', {});
      await signOut();
      await enter(tokens);
    }),
  };
}

function useDeparture(name: Departure, depart: () => Promise<void>) {
  const t = useTexts('profile');
  const items = useOutboxItems();
  const count = items.length;
  const { run, busy } = useAction(depart);

  async function askFirst() {
    if (name === 'signOut' && count === 0) return run();
    const canReturn = name === 'signOut' || name === 'signOutEverywhere';
    const unsent = count > 0 ? `${t(canReturn ? 'unsent.kept' : 'unsent.lost', { count })} ` : '';
    const sos = items.some(({ endpoint }) => endpoint === 'raiseAlert') ? `${t('unsent.sos')} ` : '';
    const question = {
      title: t(`${name}.title`),
      message: sos + unsent + t(`${name}.message`),
      confirmLabel: t(name),
      destructive: true,
    };
    if (await confirm(question)) run();
  }
  return { label: t(name), busy, onPress: () => void askFirst() };
}

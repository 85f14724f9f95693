import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import { useDispatch } from 'react-redux';
import { MenuItem } from '../../components/detail/Menu';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useConsent } from '../../hooks/useConsent';
import { languageOptions } from '../../i18n/languageOptions';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { chose, choseLanguage } from '../../redux/deviceState';
import { useDeviceState } from '../../redux/store';

const appearances = [
  { value: 'system', icon: Mobile },
  { value: 'light', icon: Sun1 },
  { value: 'dark', icon: Moon },
] as const;

export function LanguageItem() {
  const t = useTexts('profile');
  const dispatch = useDispatch();
  const { open, sheet, summary } = useOptionSheet({
    title: t('language'),
    options: languageOptions,
    chosen: [useLanguage()],
    onPick: (language) => dispatch(choseLanguage(language)),
  });
  return (
    <>
      <MenuItem label={t('language')} icon={Global} value={summary} onPress={open} />
      {sheet}
    </>
  );
}

export function AppearanceItem() {
  const t = useTexts('profile');
  const dispatch = useDispatch();
  const { open, sheet, summary } = useOptionSheet({
    title: t('appearance'),
    options: appearances.map((each) => ({
      ...each,
      label: t(`appearance.${each.value}`),
      meta: t(`appearance.${each.value}.hint`),
    })),
    chosen: [useDeviceState((state) => state.theme)],
    onPick: (theme) => dispatch(chose({ theme })),
  });
  return (
    <>
      <MenuItem label={t('appearance')} icon={Moon} value={summary} onPress={open} />
      {sheet}
    </>
  );
}

export function NotificationsItem() {
  const t = useTexts('profile');
  const { notifications, openSettings } = useDevice();
  const { consent, ask } = useConsent(notifications);

  // The system asks only once. After that, only its own settings can change the answer.
  function change() {
    if (consent === 'unasked') ask();
    else if (consent === 'unavailable') toast.info(t('notifications.unavailable.hint'));
    else if (openSettings) void openSettings();
    else toast.info(t('notifications.inBrowser'));
  }
  return (
    <MenuItem
      label={t('notifications')}
      icon={Notification}
      value={consent ? t(`notifications.${consent}`) : undefined}
      onPress={change}
    />
  );
}

import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcEvents, NfcTech, type TagEvent } from 'react-native-nfc-manager';
import type { Nfc, TagListener } from '../../domain/nfc';
import { createLocalLocks } from '../common/localLocks';

/** The radio has one session, which must close before the next opens. */
const exclusively = createLocalLocks();
const inTurn = (work: () => Promise<void>) => exclusively('radio', work);

/** iOS gives a tag's id only in a tag session: the NDEF session of `registerTagEvent` leaves it out. */
function readOnSheet({ prompt, onTag, onEnd }: TagListener) {
  let stopped = false;
  let isOpen = false;

  void inTurn(async () => {
    if (stopped) return;
    isOpen = true;
    // The request rejects when the sheet is dismissed, and after 60 seconds.
    const tag = await NfcManager.requestTechnology([NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep], {
      alertMessage: prompt,
    })
      .then(() => NfcManager.getTag({ readNdef: false }))
      .catch(() => null);
    isOpen = false;
    await NfcManager.cancelTechnologyRequest();
    if (stopped) return;
    onEnd?.();
    if (tag?.id) onTag(tag.id);
  });

  return () => {
    stopped = true;
    if (isOpen) void NfcManager.cancelTechnologyRequest();
  };
}

/** The library keeps a single callback, so the newest listener hears each tag. */
let listeners: TagListener[] = [];

/** Reader mode keeps Android from opening another app for a tag that holds a link. */
function readContinuously(listener: TagListener) {
  listeners = [...listeners, listener];
  NfcManager.setEventListener(NfcEvents.DiscoverTag, ({ id }: TagEvent) => {
    if (id) listeners.at(-1)?.onTag(id);
  });
  inTurn(async () => {
    await NfcManager.start();
    await NfcManager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_B |
        NfcAdapter.FLAG_READER_NFC_V |
        NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
        NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
    });
  }).catch(() => listener.onEnd?.());

  return () => {
    listeners = listeners.filter((other) => other !== listener);
    if (listeners.length === 0) inTurn(() => NfcManager.unregisterTagEvent()).catch(() => undefined);
  };
}

const showsSheet = Platform.OS === 'ios';

export const nfc: Nfc = {
  async state() {
    try {
      if (!(await NfcManager.isSupported())) return 'absent';
      return (await NfcManager.isEnabled()) ? 'ready' : 'off';
    } catch {
      return 'absent';
    }
  },
  showsSheet,
  listen: showsSheet ? readOnSheet : readContinuously,
  async openSwitch() {
    // iPhones have no switch.
    if (!showsSheet) await NfcManager.goToNfcSetting();
  },
};

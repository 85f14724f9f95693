import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { Screen } from '../../../components/screen/Screen';
import { QueryState } from '../../../components/states/QueryState';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../domain/device';
import { confirm } from '../../../feedback/confirm';
import { useTexts } from '../../../i18n/useTexts';
import { usualPaper } from '../../../print/pages';
import { useParams } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useRead } from '../../../services/useRead';
import { useAction, useWrite } from '../../../services/useWrite';
import { radius, space } from '../../../theme/measures';
import { makeStyles, useTheme } from '../../../theme/useTheme';
import { printPoster } from './printPoster';

const QR_PT = 200;

export function PosterScreen() {
  const t = useTexts('requests');
  const [{ id }] = useParams<'Poster'>();
  const site = useSites().nameOf(id);
  const { printer, region } = useDevice();
  const write = useWrite();
  const poster = useRead('getPoster', { id });
  const url = poster.data?.url;

  const print = useAction(async (content: string) =>
    printer.print(await printPoster(usualPaper(region().locale), site, content)),
  );
  const toggle = useAction(async () => {
    if (!url) return write('issuePoster', { id });
    const question = { title: t('revoke.title'), message: t('revoke.message'), confirmLabel: t('revoke') };
    return (await confirm({ ...question, destructive: true })) && write('revokePoster', { id });
  });

  return (
    <Screen
      title={t('poster')}
      subtitle={site}
      footer={
        url && (
          <Button label={t('poster.print')} icon={Printer} busy={print.busy} onPress={() => print.run(url)} />
        )
      }
    >
      <QueryState query={poster}>
        {() => (
          <Card>
            <CheckRow role="switch" label={t('poster.switch')} checked={Boolean(url)} onPress={toggle.run} />
            <Text color="secondary">{t('poster.explained')}</Text>
          </Card>
        )}
      </QueryState>
      {url && <Preview site={site} url={url} />}
    </Screen>
  );
}

function Preview({ site, url }: { site: string; url: string }) {
  const t = useTexts('requests');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.paper}>
      <Text variant="title" color="onAccent" align="center">
        {t('poster.headline')}
      </Text>
      <View role="img" aria-label={t('poster')} style={styles.qr}>
        <QrCode
          value={url}
          size={QR_PT}
          quietZone={space.inset}
          color={colors.paperInk}
          backgroundColor={colors.paper}
        />
      </View>
      <Text variant="cardTitle" color="onAccent" align="center">
        {site}
      </Text>
      <Text variant="meta" color="onAccent" align="center" selectable style={styles.url}>
        {url}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    alignItems: 'center',
    gap: space.small,
    padding: space.section,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
  qr: { width: QR_PT, height: QR_PT },
  url: { alignSelf: 'stretch' },
}));

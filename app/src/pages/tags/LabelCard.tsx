import ExportSquare from 'iconsax-react-nativejs/dist/esm/ExportSquare';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import type { PrintedLabel } from '../../print/labelSheets';
import { useAction } from '../../services/useWrite';
import { radius, space } from '../../theme/measures';
import { makeStyles, useTheme } from '../../theme/useTheme';
import { PrintLabelsSheet } from './PrintLabelsSheet';

const QR_PT = 128;
/** A phone's dense screen gives enough pixels, and iOS would not scale the drawing to another size. */
const sharedSizes = { browser: { width: 1024, height: 1024 }, phone: undefined };

/** The label of an asset or checkpoint as it is printed, to share or print. `LabelMenu` goes under it. */
export function LabelCard({ label }: { label: PrintedLabel }) {
  const t = useTexts('tags');
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind, files } = useDevice();
  const drawing = useRef<Svg | null>(null);
  const [printing, setPrinting] = useState(false);

  const share = useAction(async () => {
    const svg = drawing.current;
    if (!svg) return;
    const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve, sharedSizes[kind]));
    const content = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    await files.save({ name: `${label.code ?? label.title}.png`, mimeType: 'image/png', content });
  });

  return (
    <Card title={t('label')}>
      <View style={styles.paper}>
        <View role="img" aria-label={t('qrOf', { name: label.title })} style={styles.qr}>
          <QrCode
            value={label.content}
            size={QR_PT}
            quietZone={space.inset}
            color={colors.paperInk}
            backgroundColor={colors.paper}
            getRef={(svg: Svg | null) => void (drawing.current = svg)}
          />
        </View>
        <View style={styles.words}>
          <Text variant="strong" color="onAccent" numberOfLines={3}>
            {label.title}
          </Text>
          {label.code ? (
            <Text variant="small" color="onAccent" numberOfLines={2}>
              {label.code}
            </Text>
          ) : null}
        </View>
      </View>
      <Row justify="space-evenly" wrap>
        <Button label={t('share')} icon={ExportSquare} variant="link" busy={share.busy} onPress={share.run} />
        <Button label={t('print')} icon={Printer} variant="link" onPress={() => setPrinting(true)} />
      </Row>
      {printing && <PrintLabelsSheet loadLabels={() => [label]} onClose={() => setPrinting(false)} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.tight,
    borderWidth: 1,
    borderRadius: radius.well,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  qr: { width: QR_PT, height: QR_PT },
  words: { flex: 1, gap: space.tight, padding: space.tight },
}));

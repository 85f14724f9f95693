import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import type { Ink } from '../../theme/palette';
import { Card } from '../Card';
import { RowSign, type RowContent } from '../list/ListRow';
import { MetaLine } from '../MetaLine';
import { Pill } from '../Pill';
import { Row } from '../Stack';
import { Text } from '../Text';

type Props = RowContent & {
  /** A small line over the title: "Next checkpoint". */
  kicker?: string;
  titleColor?: Ink;
  tile?: boolean;
  /** Facts, a map or the card's action. */
  children?: ReactNode;
};

/** The card that opens a detail screen, or leads a home screen. */
export function SummaryCard({ kicker, titleColor, tile, children, ...content }: Props) {
  return (
    <Card tile={tile}>
      <Row>
        <RowSign {...content} size={44} />
        <View style={styles.words}>
          {kicker ? <Text variant="meta">{kicker}</Text> : null}
          <View style={styles.titleLine}>
            <Text variant="cardTitle" color={titleColor} heading={2}>
              {content.title}
            </Text>
            {content.pill && <Pill {...content.pill} />}
          </View>
          <MetaLine meta={content.meta} />
        </View>
        {content.trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tight,
  },
});

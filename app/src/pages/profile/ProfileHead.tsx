import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useMember } from '../../session/useSession';
import { space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { IN_COLUMN_SCALE } from '../../theme/useLargeText';

const AVATAR_PT = 92;

export function ProfileHead() {
  const common = useTexts('common');
  const styles = useStyles();
  const me = useMember();
  const { active: sites, current } = useSites();
  const facts = [
    { label: common('role'), value: common(`role.${me.role}`) },
    sites.length === 1
      ? { label: common('site'), value: current?.name }
      : { label: common('sites'), value: sites.length },
    { label: common('phone'), value: me.phone || common('none') },
  ];
  return (
    <Stack gap="inset">
      <Stack align="center">
        <Avatar name={me.name} size={AVATAR_PT} />
        <View style={styles.identity}>
          <Text variant="compactTitle" heading={2} align="center">
            {me.name}
          </Text>
          <Text variant="meta" align="center">
            {me.email}
          </Text>
        </View>
      </Stack>
      <Row gap="none" align="stretch">
        {facts.map(({ label, value }, index) => (
          <View key={label} style={[styles.fact, index > 0 && styles.ruled]}>
            <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="value" align="center" numberOfLines={3}>
              {value}
            </Text>
            <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="meta" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  identity: { alignSelf: 'stretch' },
  fact: { flexGrow: 1, minWidth: 76, justifyContent: 'flex-end', paddingHorizontal: space.tight },
  ruled: { flexShrink: 1, borderLeftWidth: 1, borderColor: colors.hairline },
}));

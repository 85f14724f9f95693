import { kindOfNotice, noticeKindNames, type NoticeKind } from '@keyround/core/inbox/kinds';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { QueryState } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useMyInbox } from '../../services/inbox';
import { useAction, useWrite } from '../../services/useWrite';
import { useCan, useMember } from '../../session/useSession';
import { ConsentBanner } from './ConsentBanner';
import { iconOfRecord } from './recordIcons';

export function NoticeSettingsScreen() {
  const t = useTexts('inbox');
  const language = useLanguage();
  const { role } = useMember();
  const inbox = useMyInbox();
  const write = useWrite();
  const mute = useAction((choice: { kind: NoticeKind; muted: boolean }) => write('muteNotices', choice));

  const kinds = noticeKindNames
    .map((kind) => ({ kind, ...kindOfNotice(kind) }))
    .filter((entry) => entry.for.includes(role))
    .map((entry) => ({ ...entry, label: entry[language][0], icon: iconOfRecord(entry.opens) }));
  const sos = useCan('alerts.manage') ? [{ label: t('sos'), icon: Alarm }] : [];
  const alwaysOn = [...sos, ...kinds.filter(({ neverMuted }) => neverMuted)];

  return (
    <Screen title={t('settings')} subtitle={t('settings.subtitle')}>
      <ConsentBanner />
      <QueryState query={inbox}>
        {({ muted }) => (
          <Card>
            <Stack gap="none">
              {kinds
                .filter(({ neverMuted }) => !neverMuted)
                .map(({ kind, label, icon, mailed }) => (
                  <CheckRow
                    key={kind}
                    role="switch"
                    label={label}
                    icon={icon}
                    meta={mailed && t('alsoMailed')}
                    checked={!muted.includes(kind)}
                    onPress={() => mute.run({ kind, muted: !muted.includes(kind) })}
                  />
                ))}
            </Stack>
            <Text variant="meta">{t('mutedMeaning')}</Text>
          </Card>
        )}
      </QueryState>
      {alwaysOn.length > 0 && (
        <Section title={t('alwaysOn')}>
          <Card>
            {alwaysOn.map(({ label, icon }) => (
              <Row key={label}>
                <Icon icon={icon} color="danger" />
                <Text variant="row" fill>
                  {label}
                </Text>
              </Row>
            ))}
            <Text variant="meta">{t('alwaysOn.why')}</Text>
          </Card>
        </Section>
      )}
    </Screen>
  );
}

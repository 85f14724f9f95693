import { listKinds, type ListKind } from '@keyround/core/transfer/fields';
import ArchiveBox from 'iconsax-react-nativejs/dist/esm/ArchiveBox';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { ListRow } from '../../components/list/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { useTexts } from '../../i18n/useTexts';
import { TransferSheet } from './TransferSheet';
import { useArchiveDownload } from './useDownloads';

const icons = { assets: Box, parts: Box1, users: Profile2User, checkpoints: Location, 'pm-plans': Repeat };

export function TransferScreen() {
  const t = useTexts('transfer');
  const archive = useArchiveDownload();
  const [opened, setOpened] = useState<ListKind>();
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <Section title={t('lists')}>
        {listKinds.map((kind) => (
          <ListRow
            key={kind}
            title={t(`list.${kind}`)}
            meta={t(`rule.${kind}`)}
            icon={icons[kind]}
            onPress={() => setOpened(kind)}
          />
        ))}
      </Section>
      <Section title={t('archive.section')}>
        <SummaryCard title={t('archive.title')} meta={t('archive.message')} icon={ArchiveBox}>
          <Button
            label={t('archive.action')}
            icon={DocumentDownload}
            busy={archive.busy}
            onPress={archive.run}
          />
        </SummaryCard>
      </Section>
      {opened && <TransferSheet kind={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

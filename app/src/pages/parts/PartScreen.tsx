import type { Part, StockMove } from '@keyround/core/parts/contract';
import { product } from '@keyround/core/values/decimals';
import ArrowDown from 'iconsax-react-nativejs/dist/esm/ArrowDown';
import ArrowSwapVertical from 'iconsax-react-nativejs/dist/esm/ArrowSwapVertical';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Fact, Total } from '../../components/detail/Fact';
import { Menu } from '../../components/detail/Menu';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { ListRow } from '../../components/list/ListRow';
import { LoadMore } from '../../components/list/LoadMore';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { QueryState } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { usePages, useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { useCan, useMember } from '../../session/useSession';
import { ArchiveItem } from '../ArchiveItem';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { AdjustSheet } from './AdjustSheet';
import { usePartWords } from './usePartWords';

const MOVES_PER_PAGE = 20;

export function PartScreen() {
  const t = useTexts('parts');
  const common = useTexts('common');
  const [{ id }] = useParams<'Part'>();
  useNewsSeen(id);
  const query = useRead('getPart', { id });
  const editable = useCan('parts.manage') && query.data;
  const [adjusting, setAdjusting] = useState(false);

  return (
    <Screen
      title={t('one')}
      onRefresh={query.refetch}
      actions={
        editable && (
          <RoundButton icon={Edit2} label={common('edit')} onPress={() => go('PartEditor', { id })} />
        )
      }
      footer={
        editable && <Button label={t('adjust')} icon={ArrowSwapVertical} onPress={() => setAdjusting(true)} />
      }
    >
      <QueryState query={query}>
        {(part) => (
          <>
            <PartFacts part={part} />
            <Moves part={part} />
            {editable && <ArchiveMenu part={part} />}
            {adjusting && <AdjustSheet part={part} onClose={() => setAdjusting(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function PartFacts({ part }: { part: Part }) {
  const t = useTexts('parts');
  const words = usePartWords();
  return (
    <SummaryCard {...words.row(part)} meta={part.sku}>
      <Fact label={t('unitCost')} value={words.price(part.unit_cost)} />
      <Fact label={t('minimum')} value={words.amount(part.min_qty, part.unit)} />
      <Fact label={t('stockValue')} value={words.money(product(part.qty, part.unit_cost))} />
      <Total label={t('qty')} value={words.amount(part.qty, part.unit)} />
    </SummaryCard>
  );
}

function Moves({ part }: { part: Part }) {
  const t = useTexts('parts');
  const format = useFormat();
  const words = usePartWords();
  const { timezone } = useMember().organization;
  const moves = usePages('listStockMoves', { id: part.id, limit: MOVES_PER_PAGE });

  function rowOf({ work_order_id, work_order_number, ...move }: StockMove) {
    const adds = Number(move.delta) >= 0;
    const tone = adds ? 'good' : 'neutral';
    return (
      <ListRow
        key={move.id}
        icon={adds ? ArrowDown : ArrowUp}
        tone={tone}
        title={
          work_order_number
            ? `${t(`move.${move.kind}`)} · #${work_order_number}`
            : move.reason || t(`move.${move.kind}`)
        }
        pill={{ label: `${adds ? '+' : ''}${words.amount(move.delta, part.unit)}`, tone }}
        meta={[
          format.when(move.at, timezone),
          move.user_name,
          t('leftAfter', { amount: format.number(move.qty_after) }),
        ]}
        onPress={work_order_id ? () => go('WorkOrder', { id: work_order_id }) : undefined}
      />
    );
  }

  return (
    <Section title={t('moves')}>
      <QueryState query={moves}>{(loaded) => loaded.map(rowOf)}</QueryState>
      <LoadMore query={moves} />
    </Section>
  );
}

function ArchiveMenu({ part }: { part: Part }) {
  const write = useWrite();
  return (
    <Menu>
      <ArchiveItem
        texts="parts"
        record={part}
        save={(archived) => write('editPart', { id: part.id, archived })}
      />
    </Menu>
  );
}

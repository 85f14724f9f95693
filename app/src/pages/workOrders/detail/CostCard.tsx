import { product } from '@keyround/core/values/decimals';
import type { WorkOrder } from '@keyround/core/workOrders/records';
import { isClosed } from '@keyround/core/workOrders/transitions';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Total } from '../../../components/detail/Fact';
import { Icon, type Glyph } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useCan, useMember } from '../../../session/useSession';
import { joinMeta } from '../../../utils/joinMeta';
import { AddHoursSheet, CorrectLabourSheet, TakeHoursOffSheet } from './LabourSheets';
import { ReturnPartSheet, TakePartSheet } from './PartSheets';

type LineProps = { icon: Glyph; label: string; amount: string; details?: string[] };

const sheets = {
  addPart: TakePartSheet,
  addHours: AddHoursSheet,
  takeHoursOff: TakeHoursOffSheet,
  returnPart: ReturnPartSheet,
  correctLabour: CorrectLabourSheet,
};

export function CostCard({ order }: { order: WorkOrder }) {
  const t = useTexts('workOrders');
  const format = useFormat();
  const { currency } = useMember().organization;
  const manages = useCan('work_orders.manage');
  const [opened, setOpened] = useState<keyof typeof sheets>();
  const { labour_hours, labour_rate, parts } = order;
  const changeable = manages || !isClosed(order.status);
  const entries = order.events.filter(({ kind }) => kind === 'hours');
  const offered = (
    [
      'addHours',
      !manages && Number(labour_hours) > 0 && 'takeHoursOff',
      parts.length > 0 && 'returnPart',
      manages && 'correctLabour',
    ] as const
  ).filter((name) => name !== false);
  const OpenSheet = opened && sheets[opened];

  return (
    <Card
      title={t('partsAndLabour')}
      action={changeable && { label: t('addPart'), onPress: () => setOpened('addPart') }}
    >
      {parts.map(({ id, name, qty, unit_cost }) => (
        <CostLine
          key={id}
          icon={Box1}
          label={`${name} × ${format.number(qty)}`}
          amount={format.money(product(qty, unit_cost), currency)}
        />
      ))}
      {entries.length > 0 && (
        <CostLine
          icon={Timer1}
          label={t('hoursAtRate', {
            hours: format.number(labour_hours),
            rate: format.price(labour_rate, currency),
          })}
          amount={format.money(product(labour_hours, labour_rate), currency)}
          details={entries.map(({ detail, user_name, at }) =>
            joinMeta([`${format.number(detail.amount ?? 0)} h`, user_name, format.dayOf(at, order.timezone)]),
          )}
        />
      )}
      {changeable && (
        <Row gap="small" wrap>
          {offered.map((name) => (
            <Chip key={name} label={t(name)} inCard onPress={() => setOpened(name)} />
          ))}
        </Row>
      )}
      <Total label={t('cost')} value={format.money(order.cost, currency)} />
      {OpenSheet && <OpenSheet order={order} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}

function CostLine({ icon, label, amount, details = [] }: LineProps) {
  return (
    <Row align="flex-start" gap="small">
      <Icon icon={icon} size={18} />
      <Stack gap="none" fill>
        <Text variant="small">{label}</Text>
        {details.map((detail, index) => (
          <Text key={index} variant="meta">
            {detail}
          </Text>
        ))}
      </Stack>
      <Text variant="value" evenDigits>
        {amount}
      </Text>
    </Row>
  );
}

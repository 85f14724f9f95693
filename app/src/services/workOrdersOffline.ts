import type { Reply } from '@keyround/core/api/contract';
import { negated } from '@keyround/core/values/decimals';
import { textsOf } from '../i18n/i18n';
import { overlay, queuedWrite, type LookUpKept, type OfflineFeature } from '../outbox/queuedWrite';
import { joinMeta } from '../utils/joinMeta';
import { queuedPhoto } from './photosOffline';
import * as shown from './workOrderOverlays';

type Mine = Reply<'getMyWorkOrders'> | undefined;

const t: ReturnType<typeof textsOf<'workOrders'>> = (...text) => textsOf('workOrders')(...text);
const orderIn = (mine: Mine, { id }: { id: string }) => mine?.orders.find((order) => order.id === id);
const inMine = { in: 'getMyWorkOrders', confirmed: shown.withReply } as const;

function onOrder(mine: Mine, input: { id: string }, ...what: (string | undefined)[]) {
  const { number, title } = orderIn(mine, input) ?? {};
  return joinMeta([number ? `#${number} ${title}` : title, ...what]);
}

function partAndAmount(kept: LookUpKept, { part_id, qty }: { part_id: string; qty: string | number }) {
  const { name = '', unit = '' } = kept('getMyParts')?.parts.find(({ id }) => id === part_id) ?? {};
  return { name, unit, amount: qty };
}

const inStock = (deltaOf: (qty: string) => string) =>
  overlay<'takePart', 'getMyParts'>({
    in: 'getMyParts',
    waiting: (parts, input) => shown.withStockMoved(parts, input, deltaOf(String(input.qty))),
  });

export const workOrdersOffline = {
  kept: { getMyWorkOrders: ['technician'] },
  writes: [
    queuedWrite({
      endpoint: 'createWorkOrder',
      describe: ({ title }) => joinMeta([t('new'), title]),
      shows: { ...inMine, waiting: shown.withNewOrder },
    }),
    queuedWrite({
      endpoint: 'rewordWorkOrder',
      describe: (input, mine: Mine) => onOrder(mine, input, t('corrected'), input.title, input.description),
      shows: { ...inMine, waiting: shown.withRewording },
    }),
    queuedWrite({
      endpoint: 'setWorkOrderStatus',
      describe: (input, mine: Mine) => onOrder(mine, input, t(`status.${input.status}`), input.note),
      shows: { ...inMine, waiting: shown.withStatus },
    }),
    queuedWrite({
      endpoint: 'commentOnWorkOrder',
      describe: (input, mine: Mine) => onOrder(mine, input, t('comment'), input.note),
      shows: { ...inMine, waiting: shown.withComment },
    }),
    queuedWrite({
      endpoint: 'logHours',
      describe: (input, mine: Mine) =>
        onOrder(
          mine,
          input,
          t(Number(input.hours) < 0 ? 'event.hours.negative' : 'event.hours', {
            amount: Math.abs(Number(input.hours)),
          }),
        ),
      shows: { ...inMine, waiting: shown.withHours },
    }),
    queuedWrite({
      endpoint: 'answerStep',
      describe(input, mine: Mine) {
        const step = orderIn(mine, input)?.checklist.find(({ key }) => key === input.step);
        return onOrder(
          mine,
          input,
          step?.label,
          input.value?.toString() ?? textsOf('checklists')(`result.${input.result ?? 'none'}`),
        );
      },
      shows: { ...inMine, waiting: shown.withAnswer },
    }),
    queuedWrite({
      endpoint: 'takePart',
      describe: (input, mine: Mine, kept) =>
        onOrder(mine, input, t('event.part', partAndAmount(kept, input))),
      shows: { ...inMine, waiting: shown.withPartTaken },
      alsoShows: [inStock(negated)],
    }),
    queuedWrite({
      endpoint: 'returnPart',
      describe: (input, mine: Mine, kept) =>
        onOrder(mine, input, t('event.part.negative', partAndAmount(kept, input))),
      waitsFor: ({ id, part_id }, earlier) =>
        earlier.id === id ||
        (earlier.endpoint === 'takePart' && earlier.input.id === id && earlier.input.part_id === part_id),
      shows: { ...inMine, waiting: shown.withPartReturned },
      alsoShows: [inStock(String)],
    }),
    queuedPhoto('addWorkOrderPhoto'),
    queuedPhoto('addOrderEventPhoto'),
  ],
} satisfies OfflineFeature;

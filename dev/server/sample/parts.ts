import type { Sample } from './sample';

// prettier-ignore
const shelf = [
  // SKU, name, unit, opening stock, minimum, unit cost
  ['FLT-592',  'Panel filter 592 × 592', 'pcs', 40, 12, '8.40'],
  ['BLT-1250', 'V-belt SPZ 1250',        'pcs',  6,  4, '14.90'],
  ['BRG-6204', 'Roller bearing',         'pcs',  7,  4, '10.00'],
  ['SEA-22',   'Pump seal kit 22 mm',    'kit',  2,  1, '64.00'],
  ['LED-1200', 'LED tube 1200 mm',       'pcs', 30, 10, '6.75'],
  ['FLD-150',  'Floodlight driver',      'pcs',  4,  1, '48.50'],
  ['BAT-12',   'Battery 12 V 7 Ah',      'pcs',  8,  4, '21.30'],
  ['CON-25',   'Contactor 25 A',         'pcs',  5,  2, '32.00'],
  ['OIL-1540', 'Engine oil 15W-40',      'l',   25, 10, '5.125'],
  ['GRS-EP2',  'Lithium grease',         'kg',   4,  1, '11.80'],
  ['TAP-35',   'Tap cartridge 35 mm',    'pcs',  6,  3, '9.60'],
  ['CBL-325',  'Cable 3 × 2.5 mm²',      'm',  100, 25, '1.35'],
] as const;

export async function sampleParts(sample: Sample) {
  const { supervisor } = sample;
  for (const [sku, name, unit, qty, min_qty, unit_cost] of shelf) {
    const { id } = await supervisor.call('createPart', { sku, name, unit, qty, min_qty, unit_cost });
    const adjust = (day: number, delta: number, reason: string) =>
      sample.at(sample.timeOn(day, '11:20'), () => supervisor.call('adjustStock', { id, delta, reason }));
    if (sku === 'FLT-592') adjust(-33, 24, 'Delivery, note 4821');
    if (sku === 'LED-1200') adjust(-12, -2, 'Broken on the shelf');
    if (sku === 'BLT-1250') adjust(-5, -1, 'Monthly stocktake');
  }
}

function finder<Item>(items: Item[], keyOf: (item: Item) => string) {
  return (key: string) => {
    const item = items.find((each) => keyOf(each) === key);
    if (!item) throw new Error(`The sample has no ${key}.`);
    return item;
  };
}

/** Finds the sample's assets by code and its parts by SKU. */
export async function sampleRegisters({ admin }: Sample) {
  return {
    asset: finder((await admin.call('listAssets', {})).items, ({ code }) => code),
    part: finder((await admin.call('listParts', {})).items, ({ sku }) => sku),
  };
}

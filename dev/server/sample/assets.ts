import type { Sent } from '@keyround/core/api/contract';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import type { Sample } from './sample';

type Row = [
  code: string,
  name: string,
  category: string,
  location: string,
  maker: string,
  model: string,
  ageYears: number,
];

// prettier-ignore
const registers: Record<'tower' | 'yard', Row[]> = {
  tower: [
    ['AHU-01',  'Air handler 1',          'HVAC',        'Roof plant room',   'Nordvent',     'NV-240',    8],
    ['AHU-02',  'Air handler 2',          'HVAC',        'Roof plant room',   'Nordvent',     'NV-240',    8],
    ['AHU-03',  'Air handler 3',          'HVAC',        'Floor 6 riser',     'Nordvent',     'NV-120',    2],
    ['CHL-01',  'Chiller',                'HVAC',        'Roof',              'Polaris',      'AC 450',    8],
    ['BLR-01',  'Boiler 1',               'HVAC',        'Boiler room, B2',   'Calder',       'Ember 300', 11],
    ['BLR-02',  'Boiler 2',               'HVAC',        'Boiler room, B2',   'Calder',       'Ember 300', 1],
    ['LIFT-01', 'Lift 1',                 'Lifts',       'North core',        'Ascent',       'A13',       8],
    ['LIFT-02', 'Lift 2',                 'Lifts',       'North core',        'Ascent',       'A13',       8],
    ['LIFT-03', 'Goods lift',             'Lifts',       'Loading dock',      'Ascent',       'G20',       8],
    ['PUMP-01', 'Booster pump',           'Plumbing',    'Pump room, B2',     'Weir & Hale',  'BP-7',      5],
    ['PUMP-02', 'Sump pump',              'Plumbing',    'Car park, B1',      'Weir & Hale',  'SP-2',      6],
    ['WH-01',   'Water heater',           'Plumbing',    'Floor 4 kitchen',   'Calder',       'Tank 150',  3],
    ['GEN-01',  'Standby generator',      'Electrical',  'Service yard',      'Torque Power', 'TP 250',    8],
    ['MSB-01',  'Main switchboard',       'Electrical',  'Switch room, B1',   'Voltline',     'M-1600',    8],
    ['UPS-01',  'Server room UPS',        'Electrical',  'Floor 2',           'Voltline',     'U-10',      12],
    ['FIRE-01', 'Fire alarm panel',       'Fire safety', 'Main lobby',        'Sentinel',     'FP-8',      2],
    ['FIRE-02', 'Sprinkler pump',         'Fire safety', 'Pump room, B2',     'Weir & Hale',  'FP-40',     8],
    ['DOOR-01', 'Revolving door',         'Doors',       'Main lobby',        'Portico',      'R3',        8],
    ['DOOR-07', 'Dock door',              'Doors',       'Loading dock',      'Portico',      'Roller 40', 7],
  ],
  yard: [
    ['GATE-01', 'Vehicle gate',           'Doors',       'Gate 2',            'Portico',      'Slide 8',   4],
    ['DOOR-11', 'Warehouse shutter',      'Doors',       'Warehouse A',       'Portico',      'Roller 60', 9],
    ['CMP-01',  'Air compressor',         'Workshop',    'Workshop',          'Torque Power', 'C-11',      6],
    ['RTU-01',  'Office rooftop unit',    'HVAC',        'Office roof',       'Polaris',      'RT 30',     2],
    ['LGT-01',  'Yard floodlights',       'Electrical',  'North fence',       'Voltline',     'Mast 12',   3],
    ['FIRE-11', 'Warehouse alarm panel',  'Fire safety', 'Warehouse A',       'Sentinel',     'FP-4',      5],
  ],
};

const particulars: Record<string, Partial<Sent<'createAsset'>>> = {
  'PUMP-01': { nfc_uid: '04:5C:2A:9A:71:13:80' },
  'GEN-01': { nfc_uid: '04:A1:77:02:4B:61:81' },
  'CMP-01': { barcode: '5012345678900', status: 'needs_attention' },
  'PUMP-02': { status: 'needs_attention' },
  'UPS-01': { status: 'retired' },
};

const WARRANTY_YEARS = 5;

export async function sampleAssets(sample: Sample) {
  const { admin } = sample;
  for (const site of ['tower', 'yard'] as const) {
    for (const [n, [code, name, category, location, maker, model, ageYears]] of registers[site].entries()) {
      const installed = -365 * ageYears - 11 * n;
      const { id } = await admin.call('createAsset', {
        site_id: sample[site].id,
        code,
        name,
        category,
        location,
        maker,
        model,
        serial: `${maker.slice(0, 2).toUpperCase()}${480_213 - 97 * installed}`,
        install_date: sample.day(installed),
        warranty_date: sample.day(installed + 365 * WARRANTY_YEARS),
        ...particulars[code],
      });
      if (location.startsWith('Pump room')) {
        const file = await openAsBlob(new URL('../../device/pictures/plant-room.jpg', import.meta.url));
        await admin.call('addAssetPhoto', { id, client_id: randomUUID() }, { file });
      }
    }
  }
}

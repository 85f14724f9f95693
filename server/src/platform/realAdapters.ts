import { systemClock } from '@keyround/core/values/time';
import type { Adapters } from './context';
import { diskFiles } from './files/diskFiles';
import { s3Files } from './files/s3Files';
import { smtpMailer } from './mail/mailer';
import { SHEET_READER } from './paths';
import type { Settings } from './settings';

export const realAdapters = (settings: Settings): Adapters => ({
  clock: systemClock,
  mailer: smtpMailer(settings),
  sheetReader: [SHEET_READER],
  files: 'S3_BUCKET' in settings ? s3Files(settings) : diskFiles(settings.FILES_DIR),
});

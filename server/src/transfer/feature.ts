import type { Feature } from '../platform/feature';
import { exportOrganization } from './archive/exportOrganization';
import { exportList, getImportTemplate } from './exportList';
import { listImporter } from './importList';
import { createReader } from './reading/readerProcess';

export function transfer(): Feature {
  const reader = createReader();
  return {
    routes: { importList: listImporter(reader), getImportTemplate, exportList, exportOrganization },
    attach(http) {
      http.addHook('onClose', (_http, done) => {
        reader.stop();
        done();
      });
    },
  };
}

import { exportRecordsContract } from '@sampan/domain/export/api';

import { toDownloadFunction, type HttpContext } from '../../common/httpFunctions';
import type { BackendContext, BackendModule } from '../../common/module';
import { exportRecords } from './exportRecords';

export function createExportModule(context: BackendContext & HttpContext): BackendModule {
  return {
    httpFunctions: {
      [exportRecordsContract.name]: toDownloadFunction(
        context,
        exportRecordsContract,
        (request, actor) => exportRecords(context, actor, request),
      ),
    },
  };
}

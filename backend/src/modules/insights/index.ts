import { getActivityContract } from '@sampan/domain/insights/api';

import { defineHandler, type BackendContext, type BackendModule } from '../../common/module';
import { getActivity } from './getActivity';

export function createInsightsModule(context: BackendContext): BackendModule {
  return {
    callables: [
      defineHandler(getActivityContract, (request, actor) => getActivity(context, request, actor)),
    ],
  };
}

import {
  continueHandOverContract,
  startHandOverContract,
  type HandOverProgress,
  type HandOverRequest,
} from '@sampan/domain/hand-over/handOver';
import { useState } from 'react';
import * as z from 'zod';

import { generateId } from '../services/device/generateId';
import { useLocalValue, useSession } from './session/hooks';

const JOB_KEY = 'handOver/job';
const SELECTION_KEY = 'handOver/selection';
const jobIdSchema = z.string();
const selectionSchema = z.array(z.string());

/** The customers that are ticked in the list; undefined outside selection mode. */
export function useCustomerSelection() {
  const { localValues } = useSession();
  return {
    selectedIds: useLocalValue(SELECTION_KEY, selectionSchema),
    setSelectedIds: (customerIds: string[] | undefined) =>
      localValues.setValue(SELECTION_KEY, customerIds),
  };
}

export function useHandOverJob() {
  const { callFunction, localValues } = useSession();
  const unfinishedJobId = useLocalValue(JOB_KEY, jobIdSchema);
  const [progress, setProgress] = useState<HandOverProgress>();

  const resumeJob = async (jobId: string) => {
    let latestProgress: HandOverProgress;
    do {
      latestProgress = await callFunction(continueHandOverContract, { jobId });
      setProgress(latestProgress);
    } while (!latestProgress.hasEnded);
    localValues.setValue(JOB_KEY, undefined);
  };

  const startJob = async (request: Omit<HandOverRequest, 'jobId'>) => {
    const jobId = generateId();
    setProgress(await callFunction(startHandOverContract, { ...request, jobId }));
    localValues.setValue(JOB_KEY, jobId);
    localValues.setValue(SELECTION_KEY, undefined);
    await resumeJob(jobId);
  };

  return { unfinishedJobId, progress, startJob, resumeJob };
}

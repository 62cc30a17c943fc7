import {
  appConfigSchema,
  DEFAULT_APP_CONFIG,
  isOlderVersion,
  type AppConfig,
} from '@sampan/domain/app-version/appConfig';
import { toCalendarDate } from '@sampan/domain/time/hongKongTime';
import { isSameDay } from 'date-fns/isSameDay';
import * as z from 'zod';
import { createStore } from 'zustand';

import { reportError } from '../../services/reportError';
import { RemoteUnavailableError } from '../../services/sync/errors';
import type { KeyValueStorage } from '../../services/sync/ports';
import { readStoredJson } from '../../services/sync/storedJson';

const STORAGE_KEY = 'device/appVersion';

const savedStateSchema = z.object({
  config: appConfigSchema,
  /** The Hong Kong date on which the dismissible prompt was last shown. */
  lastPromptDate: z.string().nullable(),
});

interface UpdateState extends z.infer<typeof savedStateSchema> {
  prompt: 'none' | 'dismissible' | 'blocking';
}

interface UpdateDependencies {
  installedVersion: string;
  storage: KeyValueStorage;
  fetchConfig: () => Promise<AppConfig>;
}

/** Compares the installed version with the firm's AppConfig, or offline with the last one seen. */
export class UpdateChecker {
  readonly store = createStore<UpdateState>(() => ({
    config: DEFAULT_APP_CONFIG,
    lastPromptDate: null,
    prompt: 'none',
  }));
  private initialLoad: Promise<void> | undefined;

  constructor(private readonly dependencies: UpdateDependencies) {}

  /** Never rejects. */
  async checkForUpdate(): Promise<void> {
    this.initialLoad ??= this.loadSavedState();
    await this.initialLoad;
    try {
      await this.refreshConfig();
    } catch (error) {
      if (!(error instanceof RemoteUnavailableError)) reportError('check for an update', error);
      await this.applyConfig(this.store.getState().config);
    }
  }

  async refreshConfig(): Promise<AppConfig> {
    const config = await this.dependencies.fetchConfig();
    await this.applyConfig(config);
    return config;
  }

  async applyConfig(config: AppConfig): Promise<void> {
    const prompt = this.choosePrompt(config);
    const lastPromptDate =
      prompt === 'dismissible' ? toCalendarDate(Date.now()) : this.store.getState().lastPromptDate;
    this.store.setState({ config, prompt, lastPromptDate });
    await this.dependencies.storage
      .setItem(STORAGE_KEY, JSON.stringify({ config, lastPromptDate }))
      .catch((error: unknown) => reportError('store the app config', error));
  }

  dismissPrompt(): void {
    if (this.store.getState().prompt === 'dismissible') this.store.setState({ prompt: 'none' });
  }

  private choosePrompt({ minVersion, latestVersion }: AppConfig): UpdateState['prompt'] {
    const { installedVersion } = this.dependencies;
    if (isOlderVersion(installedVersion, minVersion)) return 'blocking';
    if (!isOlderVersion(installedVersion, latestVersion)) return 'none';

    const { prompt, lastPromptDate } = this.store.getState();
    const wasShownToday =
      lastPromptDate !== null && isSameDay(lastPromptDate, toCalendarDate(Date.now()));
    return prompt === 'dismissible' || !wasShownToday ? 'dismissible' : 'none';
  }

  private async loadSavedState(): Promise<void> {
    try {
      const saved = await readStoredJson(this.dependencies.storage, STORAGE_KEY, savedStateSchema);
      if (!saved) return;
      this.store.setState(saved);
      await this.applyConfig(saved.config);
    } catch (error) {
      reportError('read the stored app config', error);
    }
  }
}

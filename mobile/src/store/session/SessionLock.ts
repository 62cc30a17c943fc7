import { MINUTE_MS } from '@sampan/domain/time/durations';
import * as z from 'zod';
import { createStore } from 'zustand';

import type {
  BiometricPrompt,
  BiometricResult,
  Biometrics,
} from '../../services/device/biometrics';
import type { KeyValueStorage } from '../../services/sync/ports';
import { parseStoredJson } from '../../services/sync/storedJson';

const SETTINGS_KEY = 'device/lock';
const MAX_FAILED_PROMPT_COUNT = 3;
const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;

const settingsSchema = z.object({
  isBiometricEnabled: z.boolean(),
  failedPromptCount: z.number(),
  /** While set, no credential is stored, and only the password unlocks. */
  passwordRequiredReason: z
    .enum(['passwordChanged', 'biometricsFailed', 'settingsLost'])
    .nullable(),
});

type LockSettings = z.infer<typeof settingsSchema>;

export interface LockState extends LockSettings {
  isLocked: boolean;
  /** True when the current password was entered since the app was launched or last locked. */
  hasEnteredPassword: boolean;
}

const INITIAL_STATE: LockState = {
  isBiometricEnabled: false,
  failedPromptCount: 0,
  passwordRequiredReason: null,
  isLocked: false,
  hasEnteredPassword: false,
};

interface LockDependencies {
  storage: KeyValueStorage;
  biometrics: Biometrics;
  removeStoredCredential: () => Promise<void>;
}

/** Decides when the signed-in person's session is covered, and what uncovers it. */
export class SessionLock {
  readonly store = createStore<LockState>(() => INITIAL_STATE);

  constructor(private readonly dependencies: LockDependencies) {}

  get isAwaitingPassword(): boolean {
    const { isLocked, passwordRequiredReason } = this.store.getState();
    return isLocked && passwordRequiredReason !== null;
  }

  async load(): Promise<void> {
    const [text] = await this.dependencies.storage.getItems([SETTINGS_KEY]);
    if (text === null) return this.store.setState(INITIAL_STATE);

    const settings = parseStoredJson(text, settingsSchema);
    const state: LockState = {
      ...INITIAL_STATE,
      ...(settings ?? { passwordRequiredReason: 'settingsLost' }),
    };
    const isLocked = state.isBiometricEnabled || state.passwordRequiredReason !== null;
    this.store.setState({ ...state, isLocked });
  }

  async reset(): Promise<void> {
    this.store.setState(INITIAL_STATE);
    await this.dependencies.storage.removeItems([SETTINGS_KEY]);
  }

  /** A negative `backgroundDurationMs` means that the clock was set back, which also locks. */
  handleReturnToForeground(backgroundDurationMs: number): void {
    const isBrief = backgroundDurationMs >= 0 && backgroundDurationMs < BACKGROUND_TIMEOUT_MS;
    if (isBrief || !this.store.getState().isBiometricEnabled) return;
    this.store.setState({ isLocked: true, hasEnteredPassword: false });
  }

  async unlockWithBiometrics(prompt: BiometricPrompt): Promise<BiometricResult> {
    if (this.isAwaitingPassword) return 'lockout';
    const result = await this.dependencies.biometrics.authenticate(prompt);
    const failedPromptCount = this.store.getState().failedPromptCount + 1;

    if (result === 'success') {
      await this.updateState({ isLocked: false, failedPromptCount: 0 });
    } else if (result === 'failed' && failedPromptCount < MAX_FAILED_PROMPT_COUNT) {
      await this.updateState({ failedPromptCount });
    } else if (result === 'failed' || result === 'lockout') {
      await this.updateState({ passwordRequiredReason: 'biometricsFailed' });
      await this.dependencies.removeStoredCredential();
    }
    return result;
  }

  async enableBiometrics(prompt: BiometricPrompt): Promise<BiometricResult> {
    if (!this.store.getState().hasEnteredPassword) {
      throw new Error('enableBiometrics requires a preceding password sign-in');
    }
    const result = await this.dependencies.biometrics.authenticate(prompt);
    if (result === 'success') await this.updateState({ isBiometricEnabled: true });
    return result;
  }

  disableBiometrics(): Promise<void> {
    return this.updateState({ isBiometricEnabled: false });
  }

  recordPasswordSignIn(): Promise<void> {
    return this.updateState({
      isLocked: false,
      hasEnteredPassword: true,
      failedPromptCount: 0,
      passwordRequiredReason: null,
    });
  }

  /** The session stays open. The next launch asks for the password. */
  async recordPasswordChange(): Promise<void> {
    await this.updateState({
      isBiometricEnabled: false,
      hasEnteredPassword: false,
      passwordRequiredReason: 'passwordChanged',
    });
    await this.dependencies.removeStoredCredential();
  }

  async updateState(changes: Partial<LockState>): Promise<void> {
    this.store.setState(changes);
    const settings = settingsSchema.parse(this.store.getState());
    await this.dependencies.storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }
}

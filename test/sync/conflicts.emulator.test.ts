import { defineConflictScenarios } from './conflictScenarios';
import { startEmulatorServer } from './support/emulatorServer';

defineConflictScenarios(startEmulatorServer);

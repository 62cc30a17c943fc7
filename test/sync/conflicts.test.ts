import { defineConflictScenarios } from './conflictScenarios';
import { startMemoryServer } from './support/memoryServer';

defineConflictScenarios(startMemoryServer);

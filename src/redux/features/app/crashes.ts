import {logLocally} from '../../../dao/errorLog';

export const logCrash = (error: unknown): void =>
  void logLocally([`A view crashed: ${String(error)}`]);

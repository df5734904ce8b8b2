import type { en } from '../en';
import { calls } from './calls';
import { common, validation } from './common';
import { connection } from './connection';
import { errors } from './errors';
import { routers } from './routers';
import { permissions, setup } from './setup';

export const de: typeof en = {
  calls,
  common,
  connection,
  errors,
  permissions,
  routers,
  setup,
  validation,
};

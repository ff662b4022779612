import { EMULATOR_ENVIRONMENT } from '../../dev/config.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

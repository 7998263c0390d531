import { requestCode, verifyCode } from './signInCodes';
import type { Feature } from '../feature';

export const signInFeature: Feature = { callables: { requestCode, verifyCode } };

import { appVersionSchema, getAppVersionPath } from '@/logic/account/appVersion';

import { readDocument } from '../documents';
import type { CallableHandler } from '../feature';

export const getAppStatus: CallableHandler<'getAppStatus'> = async (
  { firestore, pushSender },
  { platform },
) => {
  const document = await readDocument(firestore.doc(getAppVersionPath(platform)));
  return {
    appVersion: appVersionSchema.safeParse(document).data ?? null,
    hasPushGateway: pushSender !== null,
  };
};

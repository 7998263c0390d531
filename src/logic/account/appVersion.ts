import { compareVersions, validate } from 'compare-versions';
import { z } from 'zod';

export const phonePlatformSchema = z.enum(['ios', 'android']);
export type PhonePlatform = z.infer<typeof phonePlatformSchema>;

/** `appVersions/{platform}`, written by the operator. */
export const appVersionSchema = z.object({
  platform: phonePlatformSchema,
  latest: z.string().refine(validate, 'latest must be a version such as 1.10.0'),
  mandatory: z.boolean(),
  storeUrl: z.url().nullable().catch(null),
});
export type AppVersion = z.infer<typeof appVersionSchema>;

export function getAppVersionPath(platform: PhonePlatform): string {
  return `appVersions/${platform}`;
}

/** Compares numerically. A malformed version is never newer or older. */
export function isNewerVersion(candidateVersion: string, installedVersion: string): boolean {
  return (
    validate(candidateVersion) &&
    validate(installedVersion) &&
    compareVersions(candidateVersion, installedVersion) > 0
  );
}

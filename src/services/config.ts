import { z } from 'zod';

const requiredSchema = z.string('is required').min(1, 'is required');
const optionalSchema = z
  .string()
  .optional()
  .transform((value) => value || null);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSchema,
  EXPO_PUBLIC_FUNCTIONS_REGION: requiredSchema,
  EXPO_PUBLIC_LINK_ORIGIN: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
  EXPO_PUBLIC_BUGSNAG_API_KEY: optionalSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: optionalSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: optionalSchema,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: optionalSchema,
  EXPO_PUBLIC_ANDROID_MAPS_API_KEY: optionalSchema,
});

export type AppEnvironment = Partial<Record<keyof z.input<typeof environmentSchema>, string>>;
export type AppConfig = ReturnType<typeof parseAppConfig>;

/** Throws an error that names each missing or malformed variable. */
export function parseAppConfig(environment: AppEnvironment) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
  }
  const values = result.data;
  return {
    firebase: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsRegion: values.EXPO_PUBLIC_FUNCTIONS_REGION,
    /** Origin of team links, without a trailing slash. */
    linkOrigin: values.EXPO_PUBLIC_LINK_ORIGIN.replace(/\/+$/, ''),
    bugsnagApiKey: values.EXPO_PUBLIC_BUGSNAG_API_KEY,
    googleClientIds: {
      web: values.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      ios: values.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: values.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    },
    hasAndroidMapsKey: values.EXPO_PUBLIC_ANDROID_MAPS_API_KEY !== null,
  };
}

import { z } from 'zod';

const appConfigSchema = z.object({
  appVersion: z.string().min(1),
  /** The 25-character ID from the FinTS product registration. */
  fintsProductId: z.string().regex(/^[0-9A-Z]{25}$/i, 'must be 25 letters or digits'),
  /** The base URL of the Cloud Functions. */
  relayUrl: z.string().regex(/^https:\/\/[\w.-]+(:\d+)?(\/[^\s?#]*)?$/, 'must be an https:// URL'),
  /** The ES256 key that verifies entitlements, as base64 SPKI. */
  entitlementPublicKey: z
    .string()
    .regex(
      /^MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAE[A-Za-z0-9+/]{86}==$/,
      'must be a P-256 public key as base64 SPKI',
    ),
  supportAddress: z.email('must be a mail address'),
});

/** Values that the operator supplies for a release. */
export type AppConfig = z.infer<typeof appConfigSchema>;

/** Throws an error that names every missing or malformed entry of `values`. */
export function parseAppConfig(values: Record<string, unknown>): AppConfig {
  const result = appConfigSchema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${values[name] ? issue.message : 'is missing'}`;
  });
  throw new Error(`Invalid release.config.json: ${problems.join('; ')}`);
}

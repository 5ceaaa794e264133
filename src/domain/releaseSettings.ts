// The config plugin imports this module, so it uses no path alias.
import { z } from 'zod';

// The characters and the length that both stores accept.
const productIdSchema = z.string().regex(/^[a-z0-9][a-z0-9_.]{0,39}$/, 'Invalid product id');

/** The values that differ between publishers. They are public: the app bundle holds them. */
export const releaseSettingsSchema = z.object({
  iosBundleId: z.string().regex(/^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$/, 'Invalid bundle id'),
  androidPackage: z.string().regex(/^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/, 'Invalid package name'),
  monthlyProductId: productIdSchema,
  yearlyProductId: productIdSchema,
  /** The Base64 RSA public key that verifies Google Play's purchase signatures. */
  playLicenseKey: z.string().base64(),
  supportEmail: z.string().email(),
  prioritySupportEmail: z.string().email(),
  /** The base URL of the dough-check server, without a trailing slash. */
  doughCheckUrl: z
    .string()
    .url()
    .regex(/^https?:\/\//, 'Expected an http or https URL')
    .transform((url) => url.replace(/\/+$/, '')),
});

export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

/** `example.com` is reserved for documentation and belongs to nobody. */
export const DEVELOPMENT_SETTINGS: ReleaseSettings = {
  iosBundleId: 'com.example.ovenward',
  androidPackage: 'com.example.ovenward',
  monthlyProductId: 'pro_monthly',
  yearlyProductId: 'pro_yearly',
  playLicenseKey: '',
  supportEmail: 'support@example.com',
  prioritySupportEmail: 'priority@example.com',
  doughCheckUrl: 'http://localhost:8787',
};

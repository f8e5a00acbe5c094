import { websiteUrl } from '../../app.json';
import { version } from '../../package.json';

/** Gradle reads the same field for `versionName`. */
export const APP_VERSION: string = version;

export const WEBSITE_URL: string | null = websiteUrl;

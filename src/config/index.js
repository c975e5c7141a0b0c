import appConfig from '../../app.config.json';
import { version } from '../../package.json';

export const config = { ...appConfig, version };

// Expo compiles only this file, so the TypeScript that it imports needs a loader.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import appConfig from '../../app/app.config';

export default function developmentConfig(context: ConfigContext): ExpoConfig {
    process.env.APP_VARIANT = 'development';
    const config = appConfig(context);
    // The routes are in app/, and so are their types.
    return { ...config, experiments: { ...config.experiments, typedRoutes: false } };
}

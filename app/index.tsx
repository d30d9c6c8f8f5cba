import { registerRootComponent } from 'expo';
import { App } from './App';
import { createPhoneServices } from './phone/services';
import { registerWidgetTask } from './phone/widget';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl)
    throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the server’s address.');

const services = createPhoneServices(serverUrl);

registerRootComponent(() => <App services={services} />);
registerWidgetTask(services.logError);

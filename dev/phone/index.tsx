import { createStandInBilling } from '@phaseleaf/dev-stand-ins/billing';
import { alsoPrinting } from '@phaseleaf/dev-stand-ins/logError';
import { createStandInPush } from '@phaseleaf/dev-stand-ins/push';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { createPhoneServices } from '@/phone/services';
import { registerWidgetTask } from '@/phone/widget';

// The dev server runs on the computer that serves this bundle.
const computer = Constants.expoConfig?.hostUri?.split(':')[0];

const phone = createPhoneServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${computer}:8080`);

const services = {
    ...phone,
    logError: alsoPrinting(phone.logError),
    billing: createStandInBilling(),
    push: createStandInPush(),
};

registerRootComponent(() => <App services={services} />);
registerWidgetTask(services.logError);

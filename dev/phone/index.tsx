import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { phoneServices } from '@/phone/services';

registerRootComponent(() => <App services={phoneServices} />);

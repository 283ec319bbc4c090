import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createPhoneServices } from '@/services/phone/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);

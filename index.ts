import { storeBilling } from './billing/store-billing';
import { deviceServices } from './src/device/device-services';
import { start } from './src/start';

const services = deviceServices();
start({ ...services, billing: storeBilling(services) });

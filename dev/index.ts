// First, as Fast Refresh on the web needs.
import '@expo/metro-runtime';
import { getLinkingURL } from 'expo-linking';
import { deviceServices } from '../src/device/device-services';
import { start } from '../src/start';
import { createLocalProvider } from './local-provider';
import { scenarioInLink } from './scenario';

const services = deviceServices();
start({ ...services, billing: createLocalProvider(services, scenarioInLink(getLinkingURL())) });
